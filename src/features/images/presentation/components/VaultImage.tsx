import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import type { StoredImage } from '../../domain/StoredImage';
import { useDecryptedImage } from '../hooks/useDecryptedImage';

interface VaultImageProps {
  image: Pick<StoredImage, 'id' | 'mimeType'>;
  variant: 'full' | 'thumb';
  label: string;
  /** Keeps every pixel, for zooming. */
  zoomable?: boolean;
  /** Must give the size. */
  style: StyleProp<ViewStyle>;
}

/** The one place that draws a stored image, since expo-image would otherwise cache it on disk in the clear. */
export function VaultImage({ image, variant, label, zoomable, style }: VaultImageProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const uri = useDecryptedImage(image, variant);

  if (uri === null) {
    return (
      <View accessible role="img" aria-label={t('images.damaged')} style={[styles.frame, styles.damaged, style]}>
        <Icon name="image-broken-variant" color="secondary" />
        {variant === 'full' && (
          <AppText variant="note" color="secondary" align="center">
            {t('images.damaged')}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, !!uri && styles.paper, style]}>
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          cachePolicy="none"
          draggable={false}
          allowDownscaling={!zoomable}
          contentFit={variant === 'thumb' ? 'cover' : 'contain'}
          recyclingKey={image.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.input },
  paper: { backgroundColor: colors.paper },
  damaged: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
}));
