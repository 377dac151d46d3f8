import { useFieldArray } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { withoutVehicle } from '@/src/features/diagrams/domain/Sketch';
import { vehicleLetter } from '@/src/features/diagrams/domain/vehicleLetter';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { blankParty, isBlankParty, type PartyList } from '../../../domain/Party';
import { TitledCard } from '../../components/TitledCard';
import type { DraftProps } from '../../props';
import { DriverFields } from './DriverFields';
import { PassengerFields, WitnessFields } from './BystanderFields';

const LOOKS = {
  drivers: { icon: 'steering', tone: 'orange', Fields: DriverFields },
  witnesses: { icon: 'eye', tone: 'green', Fields: WitnessFields },
  passengers: { icon: 'seat-passenger', tone: 'purple', Fields: PassengerFields },
} as const;

export function PartyCards({ draft, list }: DraftProps & { list: PartyList }) {
  const { t } = useLocalizer();
  const { cipher } = useDevice();
  const confirm = useConfirm();
  const { control, getValues, setValue } = draft.form;
  const { fields: people, append, remove } = useFieldArray({ control, name: list });
  const { icon, tone, Fields } = LOOKS[list];
  const titleAt = (index: number) => t(`accidents.${list}.numbered`, { number: index + 1 });

  async function removeAt(index: number) {
    const question = {
      title: t('accidents.person.removeTitle'),
      message: t('accidents.person.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    };
    if (!isBlankParty(getValues(`${list}.${index}`)) && !(await confirm(question))) return;
    remove(index);
    // In the same turn, so that one write takes the driver and their car away together.
    if (list === 'drivers') setValue('sketch', withoutVehicle(getValues('sketch'), index + 1));
  }

  return (
    <>
      {people.map(({ id }, index) => (
        <TitledCard
          key={id}
          icon={icon}
          tone={tone}
          title={titleAt(index)}
          subtitle={list === 'drivers' ? t('accidents.vehicle.other', { letter: vehicleLetter(index + 1) }) : undefined}
          action={{
            icon: 'trash-can-outline',
            label: t('accidents.person.removeNamed', { name: titleAt(index) }),
            onPress: () => void removeAt(index),
          }}
        >
          <Fields draft={draft} index={index} />
        </TitledCard>
      ))}
      <Button
        variant="outline"
        icon="plus"
        label={t(`accidents.${list}.add`)}
        onPress={() => append(blankParty(cipher.randomId()), { shouldFocus: false })}
      />
    </>
  );
}
