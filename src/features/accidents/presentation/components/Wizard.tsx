import { useLayoutEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BarHeader } from '@/components/ui/BarHeader';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { stepAt, STEPS } from '../../domain/choices';
import type { Report } from '../../domain/Report';
import { useLeaveQuestion } from '../hooks/useLeaveQuestion';
import { useObserved } from '../hooks/useObserved';
import { useReportDraft } from '../hooks/useReportDraft';
import { NotesStep } from '../steps/notes/NotesStep';
import { PeopleStep } from '../steps/people/PeopleStep';
import { PhotosStep } from '../steps/photos/PhotosStep';
import { ReviewStep } from '../steps/review/ReviewStep';
import { SceneStep } from '../steps/scene/SceneStep';
import { SaveState } from './SaveState';
import { WizardFooter } from './WizardFooter';

export function Wizard({ report }: { report: Report }) {
  const { t } = useLocalizer();
  const draft = useReportDraft(report);
  const step = useObserved(draft.step);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useLeaveQuestion(draft.autosave);

  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  return (
    <Screen
      layout={step === 'photos' ? 'fixed' : 'form'}
      scrollRef={scroller}
      header={
        <BarHeader title={t('accidents.wizard.title')} leading="close" action={<SaveState draft={draft} />}>
          <Stepper
            steps={STEPS.map((name) => t(`accidents.step.${name}`))}
            current={STEPS.indexOf(step)}
            onSelect={(index) => draft.goTo(stepAt(index))}
          />
        </BarHeader>
      }
      footer={<WizardFooter draft={draft} />}
    >
      {step === 'scene' && <SceneStep draft={draft} />}
      {step === 'people' && <PeopleStep draft={draft} />}
      {step === 'photos' && <PhotosStep draft={draft} />}
      {step === 'notes' && <NotesStep draft={draft} />}
      {step === 'review' && <ReviewStep draft={draft} sharedAt={report.sharedAt} />}
    </Screen>
  );
}
