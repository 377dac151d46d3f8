import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldFrame } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fold } from '@/components/ui/Fold';
import { useConfirm } from '@/components/ui/useConfirm';
import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import { vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import type { Day } from '@/src/shared/day';
import { dotted } from '@/src/shared/dotted';

import { copyVehicle, holdsCopy, policyOn } from '../../../domain/ownCopy';
import { sceneDay } from '../../../domain/sceneTime';
import { TextFields } from '../../components/TextFields';
import { useOwnPapers } from '../../hooks/useOwnPapers';
import type { ControlProps, DraftProps } from '../../props';

const FIELDS = ['ownVehicle', 'ownPlate', 'ownOwner', 'ownInsurer', 'ownPolicyNo', 'ownClaimsPhone', 'ownVin'] as const;

const RENTAL = 'rental';

export function OwnVehicleFields({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const { control, getValues } = draft.form;
  const papers = useOwnPapers();
  const today = useToday();
  const confirm = useConfirm();
  const [vehicleId, time] = useWatch({ control, name: ['ownVehicleId', 'occurredAt'], exact: true });
  const day = time ? sceneDay(time) : today;
  const holdsOwnEntries = () => !holdsCopy(getValues(), copyVehicle(papers, vehicleId, day));
  const [rental, setRental] = useState(() => !vehicleId && holdsOwnEntries());
  const chosen = vehicleId ?? (rental ? RENTAL : null);

  const options = papers.vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicleTitle(vehicle) }));
  if (vehicleId && !options.some(({ value }) => value === vehicleId)) {
    options.push({ value: vehicleId, label: t('accidents.own.former') });
  }
  options.push({ value: RENTAL, label: t('accidents.own.rental') });

  async function choose(value: string) {
    if (value === chosen) return;
    const id = value === RENTAL ? null : value;
    if (id !== vehicleId) {
      const question = {
        title: t('accidents.own.replaceTitle'),
        message: t('accidents.own.replaceMessage'),
        confirmLabel: t('accidents.own.replace'),
      };
      if (holdsOwnEntries() && !(await confirm(question))) return;
      draft.fill(copyVehicle(papers, id, day));
    }
    setRental(id === null);
  }

  return (
    <>
      <FieldFrame label={t('accidents.own.label')}>
        <ChoiceChips label={t('accidents.own.label')} options={options} value={chosen} onChange={choose} />
        {!!vehicleId && <CopySummary control={control} policy={policyOn(papers, vehicleId, day)} day={day} />}
      </FieldFrame>
      <Fold label={t('accidents.own.details')} open={rental}>
        <TextFields control={control} names={FIELDS} />
      </Fold>
    </>
  );
}

function CopySummary({ control, policy, day }: ControlProps & { policy?: VaultDocument; day: Day }) {
  const { t, format } = useLocalizer();
  const [plate, insurer, number] = useWatch({ control, name: ['ownPlate', 'ownInsurer', 'ownPolicyNo'] });
  const expiresOn = policy?.number === number ? policy.expiresOn : null;
  return (
    <>
      <AppText variant="meta" color="secondary">
        {dotted(plate, insurer, number)}
      </AppText>
      {!!expiresOn && expiresOn < day && (
        <Banner variant="warning" message={t('accidents.own.policyExpired', { day: format.day(expiresOn) })} />
      )}
    </>
  );
}
