import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';

import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { PickerBox } from '@/components/form/PickerBox';
import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { dayOf, instantOn, type Day } from '@/src/shared/day';

import { policyAfterRedating } from '../../../domain/ownCopy';
import { correctSceneTime, sceneClock, sceneClockHere, sceneDay, sceneTimeOf } from '../../../domain/sceneTime';
import { useOwnPapers } from '../../hooks/useOwnPapers';
import type { DraftProps } from '../../props';

export function SceneTimeFields({ draft }: DraftProps) {
  const { t, format } = useLocalizer();
  const { clock } = useDevice();
  const papers = useOwnPapers();
  const time = useWatch({ control: draft.form.control, name: 'occurredAt' });

  function correct(change: { day?: Day; clock?: string }) {
    const previous = time ?? sceneTimeOf(clock.now());
    const day = change.day ?? sceneDay(previous);
    const redated = !time || day !== sceneDay(time);
    draft.fill({
      occurredAt: correctSceneTime(previous, day, change.clock ?? sceneClock(previous)),
      ...(redated && policyAfterRedating(papers, draft.form.getValues(), day)),
    });
  }

  return (
    <>
      <FieldRow>
        <FieldFrame label={t('accidents.scene.date')} required error={time ? undefined : t('common.field.dayRequired')}>
          <PickerBox
            mode="date"
            label={t('accidents.scene.date')}
            chosen={time ? { instant: instantOn(sceneDay(time)), text: format.day(sceneDay(time)) } : null}
            invalid={!time}
            onPick={(picked) => correct({ day: dayOf(picked) })}
            onClear={() => draft.fill({ occurredAt: null })}
          />
        </FieldFrame>
        <FieldFrame label={t('accidents.scene.time')} required>
          <PickerBox
            mode="time"
            label={t('accidents.scene.time')}
            chosen={time ? { instant: sceneClockHere(time), text: format.time(sceneClockHere(time)) } : null}
            invalid={false}
            onPick={(picked) => correct({ clock: lightFormat(picked, 'HH:mm') })}
          />
        </FieldFrame>
      </FieldRow>
      {!!time && parseISO(time) > clock.now() && <Banner variant="warning" message={t('accidents.scene.future')} />}
    </>
  );
}
