import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import {
  type newPassphraseSchema,
  SHORTEST_PASSPHRASE,
  SUGGESTION_LENGTH,
  suggestPassphrase,
} from '../../domain/passphrase';
import { PassphraseField } from './PassphraseField';

type Values = z.infer<typeof newPassphraseSchema>;

export function NewPassphrase({ form }: { form: UseFormReturn<Values, unknown, Values> }) {
  const { t } = useLocalizer();
  const { cipher } = useDevice();
  const [revealed, setRevealed] = useState(false);
  const [suggestion, setSuggestion] = useState<string>();
  const passphrase = useWatch({ control: form.control, name: 'passphrase' });

  // The second field stays empty: typing the suggestion once shows that it was noted correctly.
  async function suggest() {
    const fresh = suggestPassphrase(await cipher.randomBytes(SUGGESTION_LENGTH));
    form.reset({ passphrase: fresh, repeated: '' });
    setSuggestion(fresh);
    setRevealed(true);
  }

  return (
    <>
      <Banner
        variant="warning"
        icon="key-variant"
        title={t('backup.passphrase.warningTitle')}
        message={t('backup.passphrase.warning')}
      />
      <PassphraseField
        control={form.control}
        name="passphrase"
        label={t('backup.passphrase.label')}
        hint={
          passphrase === suggestion
            ? t('backup.passphrase.suggested', { passphrase })
            : t('backup.passphrase.hint', { count: SHORTEST_PASSPHRASE })
        }
        revealed={revealed}
        onReveal={setRevealed}
      />
      <PassphraseField
        control={form.control}
        name="repeated"
        label={t('backup.passphrase.again')}
        revealed={revealed}
      />
      <Button variant="outline" compact icon="dice-5" label={t('backup.passphrase.suggest')} onPress={suggest} />
    </>
  );
}
