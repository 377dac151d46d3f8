import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { type Confirm, ConfirmContext, type Question } from './useConfirm';

export function ConfirmHost({ children }: { children: ReactNode }) {
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const [question, setQuestion] = useState<Question | null>(null);
  const settle = useRef<(confirmed: boolean) => void>(null);

  useEffect(() => () => settle.current?.(false), []);

  const confirm: Confirm = (next) =>
    new Promise((resolve) => {
      settle.current?.(false);
      settle.current = resolve;
      setQuestion(next);
    });

  function answer(confirmed: boolean) {
    if (confirmed && question?.destructive) haptics.play('warning');
    setQuestion(null);
    settle.current?.(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          visible
          title={question.title}
          message={question.message}
          onClose={() => answer(false)}
          actions={
            <>
              <Button
                variant={question.destructive ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="outline"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
            </>
          }
        />
      )}
    </ConfirmContext>
  );
}
