export const CENTRE_BUTTON_SIZE = 64;

const NOTCH_RADIUS = CENTRE_BUTTON_SIZE / 2 + 7;
const SHOULDER_RADIUS = 14;

/** The bar as an SVG path: a round notch, eased into the top edge by two arcs that touch it. */
export function tabBarPath(width: number, height: number): string {
  const middle = width / 2;
  const top = 0.5;
  const centresApart = NOTCH_RADIUS + SHOULDER_RADIUS;
  const reach = Math.sqrt(centresApart ** 2 - SHOULDER_RADIUS ** 2);
  const touchX = (reach * NOTCH_RADIUS) / centresApart;
  const touchY = top + (SHOULDER_RADIUS * NOTCH_RADIUS) / centresApart;
  const shoulder = `A${SHOULDER_RADIUS} ${SHOULDER_RADIUS} 0 0 1`;
  return [
    `M-1 ${top} H${middle - reach}`,
    `${shoulder} ${middle - touchX} ${touchY}`,
    `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${middle + touchX} ${touchY}`,
    `${shoulder} ${middle + reach} ${top}`,
    `H${width + 1} V${height + 1} H-1 Z`,
  ].join(' ');
}
