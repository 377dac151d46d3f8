import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { sizes } from '@/src/infrastructure/theme/tokens';

import type { Size } from '../../domain/sizing';
import { type Edge, type Margins, moveFrame, type Tidying, trim } from '../../domain/tidying';

/** How far a corner's target reaches beyond the picture. Android sends no touch outside a parent, so this one spans it. */
export const HANDLE_REACH = sizes.target / 2;

const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;

const INWARD: Record<Edge, number> = { top: 1, left: 1, bottom: -1, right: -1 };

interface CropFrameProps {
  size: Size;
  margins: Margins;
  /** The one that the buttons move. */
  chosenEdge: Edge;
  onChange(change: (tidying: Tidying) => Tidying): void;
  children: ReactNode;
}

export function CropFrame({ size: { width, height }, margins, chosenEdge, onChange, children }: CropFrameProps) {
  const styles = useStyles();
  const cut = {
    top: margins.top * height,
    bottom: margins.bottom * height,
    left: margins.left * width,
    right: margins.right * width,
  };
  const shade = {
    borderTopWidth: cut.top,
    borderBottomWidth: cut.bottom,
    borderLeftWidth: cut.left,
    borderRightWidth: cut.right,
  };
  return (
    <View style={styles.reach}>
      <View>
        {children}
        <View style={[styles.shade, shade]} />
        <Draggable
          style={[styles.frame, cut]}
          onDrag={(x, y) => onChange((tidying) => moveFrame(tidying, x / width, y / height))}
        >
          <View style={[styles.chosen, styles[chosenEdge]]} />
        </Draggable>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.corners]}>
        {CORNERS.map(([row, side]) => (
          <Draggable
            key={row + side}
            style={[styles.corner, { [row]: cut[row], [side]: cut[side] }]}
            onDrag={(x, y) =>
              onChange((tidying) =>
                trim(trim(tidying, row, (INWARD[row] * y) / height), side, (INWARD[side] * x) / width),
              )
            }
          >
            <View style={styles.knob} />
          </Draggable>
        ))}
      </View>
    </View>
  );
}

interface DraggableProps {
  onDrag(x: number, y: number): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Draggable({ onDrag, style, children }: DraggableProps) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  reach: { padding: HANDLE_REACH },
  shade: { position: 'absolute', inset: 0, borderColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.onViewer },
  chosen: { position: 'absolute', inset: -2, borderColor: colors.accent },
  top: { borderTopWidth: 4 },
  bottom: { borderBottomWidth: 4 },
  left: { borderLeftWidth: 4 },
  right: { borderRightWidth: 4 },
  corners: { pointerEvents: 'box-none' },
  corner: { position: 'absolute', width: sizes.target, height: sizes.target, padding: 13 },
  knob: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onViewer,
    backgroundColor: colors.accent,
  },
}));
