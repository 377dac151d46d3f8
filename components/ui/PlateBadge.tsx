import { View } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';

export function PlateBadge({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="label" align="center" style={styles.plate}>
        {plate}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radii.badge,
  },
  plate: { letterSpacing: 0.6 },
}));
