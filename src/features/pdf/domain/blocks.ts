import { type Content, html, type Markup } from './html';

/** Typed text, with its line breaks and its own writing direction. Null when blank. */
export function typed(text: string | null | undefined): Markup | null {
  const trimmed = text?.trim().replace(/\n\s*\n/g, '\n\n');
  return trimmed ? html`<bdi>${trimmed}</bdi>` : null;
}

/** Typed text as a paragraph, which may run over several pages. Null when blank. */
export function paragraph(text: string | null | undefined): Markup | null {
  const content = typed(text);
  return content && html`<p class="prose">${content}</p>`;
}

/** A value beneath its small label. Null without a value. */
export function fact(label: string, value: Content, note?: Content): Markup | null {
  if (!value) return null;
  return html`<div class="fact">
    <div class="label">${label}</div>
    <div class="strong">${value}</div>
    ${note && html`<div class="quiet">${note}</div>`}
  </div>`;
}

/** Sets the cells that are not blank side by side, on one page. Null when all are. */
export function columns(cells: Content[]): Markup | null {
  return cells.some(Boolean) ? html`<div class="columns whole">${cells}</div>` : null;
}

/** Blocks that each stay on one page, the first together with the heading. Null when all are blank. */
export function section(title: string, blocks: Content[]): Markup | null {
  const [first, ...rest] = blocks.filter(Boolean);
  if (!first) return null;
  return html`<section>
    <div class="whole">
      <h2>${title}</h2>
      ${first}
    </div>
    ${rest.map((block) => html`<div class="whole next">${block}</div>`)}
  </section>`;
}

/** For long text or a table, which starts beneath its heading and breaks where the page ends. Null when blank. */
export function flowingSection(title: string, blocks: Content[]): Markup | null {
  const [first, ...rest] = blocks.filter(Boolean);
  if (!first) return null;
  return html`<section>
    <div class="whole lead-in"><h2>${title}</h2></div>
    ${first} ${rest.map((block) => html`<div class="next">${block}</div>`)}
  </section>`;
}
