import { useState } from 'react';

import type { Sketch } from '../../domain/Sketch';

export interface SketchHistory {
  sketch: Sketch;
  change(next: Sketch): void;
  canUndo: boolean;
  undo(): void;
}

/** Past this visit's own changes, undo takes back the lines drawn earlier, one at a time. */
export function useSketchHistory(sketch: Sketch, onChange: (next: Sketch) => void): SketchHistory {
  const [past, setPast] = useState<Sketch[]>([]);
  return {
    sketch,
    change(next) {
      if (next === sketch) return;
      setPast([...past, sketch]);
      onChange(next);
    },
    canUndo: past.length + sketch.strokes.length > 0,
    undo() {
      setPast(past.slice(0, -1));
      onChange(past.at(-1) ?? { ...sketch, strokes: sketch.strokes.slice(0, -1) });
    },
  };
}
