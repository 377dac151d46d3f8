import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** A large value beneath its name. */
export function Figure({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="meta" color="secondary">
        {label}
      </AppText>
      <AppText variant="subtitle">{value}</AppText>
      {!!note && (
        <AppText variant="meta" color="secondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
