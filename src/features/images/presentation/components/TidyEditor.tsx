import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Action, useAction } from '@/components/ui/useAction';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { ignore } from '@/src/shared/queue';

import { fitInto, turnedSize } from '../../domain/sizing';
import type { StoredImage } from '../../domain/StoredImage';
import { type Edge, EDGES, isUntouched, type Tidying, trim, turn, UNTOUCHED } from '../../domain/tidying';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { CropFrame, HANDLE_REACH } from './CropFrame';
import { FullScreen } from './FullScreen';
import { Toolbar } from './Toolbar';
import { TurnedImage } from './TurnedImage';

const STEP = 0.04;

interface TidyEditorProps {
  untouched: StoredImage;
  tidying: Tidying;
  onApply(tidying: Tidying): Promise<void>;
  onClose(): void;
}

export function TidyEditor({ untouched, tidying, onApply, onClose }: TidyEditorProps) {
  const { t } = useLocalizer();
  const apply = useAction((chosen: Tidying) => onApply(chosen).then(onClose));
  return (
    <FullScreen title={t('images.tidy.title')} onClose={apply.busy ? ignore : onClose}>
      <Workbench image={untouched} initial={tidying} apply={apply} />
    </FullScreen>
  );
}

interface WorkbenchProps {
  image: StoredImage;
  initial: Tidying;
  apply: Action<[Tidying], void>;
}

function Workbench({ image, initial, apply }: WorkbenchProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const [tidying, setTidying] = useState(initial);
  const [edge, setEdge] = useState<Edge>('top');
  const { size: room, onLayout } = useMeasuredSize();
  const size = room && fitInto(room, turnedSize(image, tidying.angle));

  const stepButton = (way: 'trim' | 'extend', share: number) => (
    <Button
      variant="outline"
      compact
      label={t(`images.tidy.${way}`)}
      onPress={() => setTidying(trim(tidying, edge, share))}
      style={styles.step}
    />
  );

  return (
    <>
      <View style={styles.stage}>
        <View onLayout={onLayout} style={styles.room} />
        {size && (
          <CropFrame size={size} margins={tidying.margins} chosenEdge={edge} onChange={setTidying}>
            <TurnedImage image={image} label={t('images.tidy.picture')} angle={tidying.angle} size={size} />
          </CropFrame>
        )}
      </View>
      <Toolbar>
        <SegmentedControl<Edge>
          label={t('images.tidy.edge')}
          options={EDGES.map((value) => ({ value, label: t(`images.tidy.edges.${value}`) }))}
          value={edge}
          onChange={setEdge}
        />
        <View style={styles.tools}>
          {stepButton('trim', STEP)}
          {stepButton('extend', -STEP)}
          <IconButton
            icon="undo-variant"
            label={t('images.tidy.reset')}
            disabled={isUntouched(tidying)}
            onPress={() => setTidying(UNTOUCHED)}
          />
        </View>
        <ProblemBanner error={apply.error} />
        <ButtonRow>
          <Button variant="outline" icon="rotate-right" label={t('images.turn')} onPress={() => setTidying(turn)} />
          <Button label={t('common.done')} onPress={() => apply.run(tidying)} />
        </ButtonRow>
      </Toolbar>
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.viewer },
  room: { position: 'absolute', inset: HANDLE_REACH + spacing.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  step: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
