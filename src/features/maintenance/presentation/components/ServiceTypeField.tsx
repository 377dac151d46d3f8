import { type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';
import { Chip } from '@/components/ui/Chip';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { SERVICE_KINDS } from '../../domain/serviceKinds';
import { suggestTypes } from '../../domain/suggestions';
import { serviceLook } from '../serviceLook';

interface ServiceTypeFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  onSuggestion(serviceType: string): void;
}

export function ServiceTypeField<Values extends FieldValues, Output>({
  control,
  name,
  onSuggestion,
}: ServiceTypeFieldProps<Values, Output>) {
  const { t } = useLocalizer();
  const typed: string = useWatch({ control, name });
  const suggestions = suggestTypes(
    typed,
    SERVICE_KINDS.map((kind) => t(`maintenance.kinds.${kind}`)),
  );
  return (
    <View>
      <TextField control={control} name={name} label={t('maintenance.fields.serviceType')} required />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('maintenance.fields.suggestions')} style={styles.chips}>
          {suggestions.map(({ label, completed }) => (
            <Chip key={label} label={label} icon={serviceLook(label).icon} onPress={() => onSuggestion(completed)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
