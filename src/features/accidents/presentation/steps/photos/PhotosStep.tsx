import { useState, useSyncExternalStore } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { LIST_VIRTUALIZATION } from '@/components/ui/listVirtualization';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { ignore } from '@/src/shared/queue';

import type { DraftProps } from '../../props';
import { DRAG_AFTER_MS, PhotoCard } from './PhotoCard';
import { PhotoSheet } from './PhotoSheet';
import { PhotoSources } from './PhotoSources';

/** Spans all 30 rows from either end, so that a dragged row stays mounted during autoscroll. */
const DRAG_WINDOW_SIZE = 21;

const never = () => ignore;

export function PhotosStep({ draft }: DraftProps) {
  const contentStyle = useContentStyle({ footer: true });
  const [openId, setOpenId] = useState<string | null>(null);
  // Waits for the card's long press, which leaves scrolling and the back swipe alone.
  const [pan] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_AFTER_MS + 20));
  // While the sheet covers the list, a keystroke in its caption need not draw the list again.
  const photos = useSyncExternalStore(openId ? never : draft.photos.subscribe, draft.photos.get);
  const open = photos.find(({ id }) => id === openId);

  return (
    <>
      <ReorderableList
        {...LIST_VIRTUALIZATION}
        windowSize={DRAG_WINDOW_SIZE}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <PhotoCard photo={item} number={index + 1} onOpen={setOpenId} />}
        onReorder={({ from, to }) => draft.movePhoto(from, to)}
        panGesture={pan}
        // The list measures its cards to move them, so the room between them is the cards' own.
        contentContainerStyle={[contentStyle, { gap: 0 }]}
        ListHeaderComponent={<PhotoSources reportId={draft.id} photos={photos} />}
      />
      {open && <PhotoSheet draft={draft} photo={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
