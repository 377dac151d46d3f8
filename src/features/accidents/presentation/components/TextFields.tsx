import type { FieldPath } from 'react-hook-form';

import type { KeyboardPreset } from '@/components/form/keyboards';
import { TextField } from '@/components/form/TextField';
import type { Strings } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { PartyList } from '../../domain/Party';
import type { ReportContent } from '../../domain/Report';
import type { ControlProps } from '../props';

export type TextName = keyof Strings['accidents']['field'];

const INPUTS: Record<TextName, KeyboardPreset | 'lines'> = {
  name: 'name',
  phone: 'phone',
  email: 'email',
  licenseNo: 'code',
  plate: 'code',
  insurer: 'name',
  policyNo: 'code',
  vehicle: 'name',
  color: 'text',
  address: 'name',
  owner: 'name',
  statement: 'lines',
  injuries: 'lines',
  myName: 'name',
  myPhone: 'phone',
  myEmail: 'email',
  myAddress: 'name',
  myLicenseNo: 'code',
  ownVehicle: 'name',
  ownPlate: 'code',
  ownVin: 'code',
  ownOwner: 'name',
  ownInsurer: 'name',
  ownPolicyNo: 'code',
  ownClaimsPhone: 'phone',
  propertyDamage: 'lines',
  officerName: 'name',
  policeAgency: 'name',
  policeReportNo: 'code',
  claimNo: 'code',
};

interface TextFieldsProps extends ControlProps {
  /** The person whose fields these are; without it, the report's own. */
  of?: `${PartyList}.${number}`;
  names: readonly TextName[];
}

/** Text fields, each with its label and keyboard. */
export function TextFields({ control, of, names }: TextFieldsProps) {
  const { t } = useLocalizer();
  return names.map((name) => {
    const input = INPUTS[name];
    return (
      <TextField
        key={name}
        control={control}
        name={(of ? `${of}.${name}` : name) as FieldPath<ReportContent>}
        label={t(`accidents.field.${name}`)}
        {...(input === 'lines' ? { multiline: true } : { keyboard: input })}
      />
    );
  });
}
