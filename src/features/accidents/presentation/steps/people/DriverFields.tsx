import { useWatch } from 'react-hook-form';

import { ToggleField } from '@/components/form/ToggleField';
import type { ScannedLicense } from '@/src/features/scanning/domain/licenseBarcode';
import { ScanLicenseButton } from '@/src/features/scanning/presentation/components/ScanLicenseButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { AnswersFold } from '../../components/AnswersFold';
import { TextFields } from '../../components/TextFields';
import type { PersonProps } from '../../props';

const EXCHANGED = ['name', 'phone', 'email', 'licenseNo', 'plate', 'insurer', 'policyNo'] as const;
const SEEN_FROM_AFAR = ['plate', 'vehicle', 'color'] as const;
const ALL = [...EXCHANGED, 'vehicle', 'color', 'address', 'owner'] as const;

export function DriverFields({ draft, index }: PersonProps) {
  const { t } = useLocalizer();
  const { control, setValue } = draft.form;
  const driver = `drivers.${index}` as const;
  const leftScene = useWatch({ control, name: `${driver}.leftScene` });
  const first = leftScene ? SEEN_FROM_AFAR : EXCHANGED;
  const folded = ALL.filter((name) => !first.some((shown) => shown === name));

  function fillFromLicense({ name, number }: ScannedLicense) {
    if (name) setValue(`${driver}.name`, name);
    if (number) setValue(`${driver}.licenseNo`, number);
  }

  return (
    <>
      <ToggleField control={control} name={`${driver}.leftScene`} label={t('accidents.drivers.leftScene')} />
      {!leftScene && <ScanLicenseButton of="otherDriver" onConfirm={fillFromLicense} />}
      <TextFields control={control} of={driver} names={first} />
      <AnswersFold
        control={control}
        label={t('accidents.drivers.more')}
        names={folded.map((name) => `${driver}.${name}` as const)}
      >
        <TextFields control={control} of={driver} names={folded} />
      </AnswersFold>
    </>
  );
}
