import { html, type Markup } from '@/src/features/pdf/domain/html';
import type { Colors } from '@/src/infrastructure/theme/tokens';

import { type Drawing, paint, type Shape } from './Drawing';

function shapeMarkup(shape: Shape, colors: Colors): Markup {
  const fill = paint(colors, shape.fill);
  if ('text' in shape) {
    const { x, y, size, text } = shape;
    return html`<text x="${x}" y="${y}" font-size="${size}" fill="${fill}">${text}</text>`;
  }
  return html`<path
    d="${shape.path}"
    fill="${fill}"
    stroke="${paint(colors, shape.stroke)}"
    stroke-width="${shape.strokeWidth ?? 0}"
    stroke-dasharray="${shape.dashes ?? 'none'}"
    transform="${shape.transform}"
  />`;
}

/** The drawing as inline SVG for a PDF. */
export function drawingMarkup({ width, height, shapes }: Drawing, colors: Colors, scale: number): Markup {
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    width="${width * scale}"
    height="${height * scale}"
    stroke-linecap="round"
    stroke-linejoin="round"
    text-anchor="middle"
    font-weight="700"
  >
    ${shapes.map((shape) => shapeMarkup(shape, colors))}
  </svg>`;
}
