import { vehicleLetter } from '@/src/features/diagrams/domain/vehicleLetter';
import { typed } from '@/src/features/pdf/domain/blocks';
import { type Content, html } from '@/src/features/pdf/domain/html';
import type { Translate } from '@/src/infrastructure/localization/keys';

// Each gives null for a blank, so that neither a label nor a gap is printed for it.

export const line = (content: Content) => (content ? html`<div>${content}</div>` : null);

export const strongLine = (content: Content) => (content ? html`<div class="strong">${content}</div>` : null);

export function labeledLine(label: string, text: string) {
  const value = typed(text);
  return value && html`<div><span class="label">${label}</span> <span class="value">${value}</span></div>`;
}

export const stack = (lines: Content[]) => line(lines.some(Boolean) && lines);

export const yesOrNo = (answer: boolean | null, t: Translate) =>
  answer === null ? null : t(answer ? 'common.yes' : 'common.no');

export const letterBadge = (place: number) =>
  html`<div class="letter ${place === 0 ? 'own' : 'other'}">${vehicleLetter(place)}</div>`;
