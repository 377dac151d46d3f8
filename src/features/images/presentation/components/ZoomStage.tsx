import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { fitInto, turnedSize } from '../../domain/sizing';
import type { StoredImage } from '../../domain/StoredImage';
import { MAX_SCALE } from '../../domain/zoom';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useZoom } from '../hooks/useZoom';
import { PanButtons } from './PanButtons';
import { Toolbar } from './Toolbar';
import { TurnedImage } from './TurnedImage';

const ZOOM_STEP = 2;
const UNMEASURED = { width: 0, height: 0 };

export function ZoomStage({ image, label }: { image: StoredImage; label: string }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const [angle, setAngle] = useState(0);
  const { size: stage = UNMEASURED, onLayout } = useMeasuredSize();
  const picture = fitInto(stage, turnedSize(image, angle));
  const { gesture, style, scale, fit, zoom, look } = useZoom({ stage, picture });

  function turn() {
    fit();
    setAngle((angle + 90) % 360);
  }

  return (
    <>
      <View onLayout={onLayout} style={styles.stage}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.surface}>
            <Animated.View style={style}>
              <TurnedImage image={image} label={label} angle={angle} size={picture} />
            </Animated.View>
          </View>
        </GestureDetector>
        {scale > 1 && <PanButtons onLook={look} />}
      </View>
      <Toolbar>
        <View style={styles.tools}>
          <IconButton
            icon="magnify-minus-outline"
            size={28}
            label={t('images.zoomOut')}
            disabled={scale <= 1}
            onPress={() => zoom(1 / ZOOM_STEP)}
          />
          <Button variant="outline" compact icon="rotate-right" label={t('images.turn')} onPress={turn} />
          <IconButton
            icon="magnify-plus-outline"
            size={28}
            label={t('images.zoomIn')}
            disabled={scale >= MAX_SCALE}
            onPress={() => zoom(ZOOM_STEP)}
          />
        </View>
      </Toolbar>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  tools: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
}));
