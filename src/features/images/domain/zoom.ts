import type { Size } from './sizing';

export interface Point {
  x: number;
  y: number;
}

/** The picture's scale, and how far its center lies from the stage's. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  stage: Size;
  /** As shown at scale 1. */
  picture: Size;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

/** Stops where an edge of the picture meets the stage's. */
export function panBy({ scale, x, y }: Zoom, by: Point, { stage, picture }: ZoomLayout): Zoom {
  'worklet';
  const reachX = Math.max(0, picture.width * scale - stage.width) / 2;
  const reachY = Math.max(0, picture.height * scale - stage.height) / 2;
  return { scale, x: Math.max(-reachX, Math.min(reachX, x + by.x)), y: Math.max(-reachY, Math.min(reachY, y + by.y)) };
}

/** What lies under `focus`, measured from the stage's corner, stays there. */
export function zoomBy(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.max(1, Math.min(MAX_SCALE, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const by = {
    x: (layout.stage.width / 2 + zoom.x - focus.x) * growth,
    y: (layout.stage.height / 2 + zoom.y - focus.y) * growth,
  };
  return panBy({ scale, x: zoom.x, y: zoom.y }, by, layout);
}
