import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Toolbar } from '@/src/features/images/presentation/components/Toolbar';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import type { BarcodeScannerProps } from '@/src/infrastructure/device/views';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

interface ViewfinderProps extends Pick<BarcodeScannerProps, 'subject' | 'onScan'> {
  sawOtherCode: boolean;
  onClose(): void;
}

export function Viewfinder({ subject, sawOtherCode, onScan, onClose }: ViewfinderProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const { imageSource, links, views } = useDevice();
  const [camera, setCamera] = useState<'asking' | 'on' | 'denied' | 'failed'>('asking');
  const [torch, setTorch] = useState(false);

  useEffect(() => {
    imageSource.requestCameraPermission().then(
      ({ granted }) => setCamera(granted ? 'on' : 'denied'),
      () => setCamera('failed'),
    );
  }, [imageSource]);

  if (camera === 'denied' || camera === 'failed') {
    const settingsLink = { label: t('common.openSettings'), onPress: () => links.openAppSettings().then(onClose) };
    return (
      <EmptyState
        icon="camera-off"
        tone="amber"
        title={t(`scanning.camera.${camera}.title`)}
        message={t(`scanning.camera.${camera}.message`)}
        action={camera === 'denied' ? settingsLink : undefined}
      >
        <Button variant="outline" label={t('scanning.typeInstead')} onPress={onClose} />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.camera}>
        {camera === 'on' && (
          <views.BarcodeScanner subject={subject} torch={torch} onScan={onScan} onError={() => setCamera('failed')} />
        )}
        <View style={styles.guide}>
          <View style={styles.frame} />
        </View>
      </View>
      <Toolbar>
        {sawOtherCode ? (
          <Banner variant="warning" message={t(`scanning.${subject}.otherCode`)} />
        ) : (
          <AppText align="center">{t(`scanning.${subject}.aim`)}</AppText>
        )}
        <Button
          variant={torch ? 'primary' : 'outline'}
          icon={torch ? 'flashlight-off' : 'flashlight'}
          label={t(torch ? 'scanning.torchOff' : 'scanning.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </Toolbar>
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  guide: {
    position: 'absolute',
    inset: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    width: '100%',
    maxWidth: 480,
    height: 150,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
}));
