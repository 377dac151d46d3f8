import { type Content, html, type Markup } from './html';

export interface Picture {
  /** A data URI, or null for a picture that could not be read. */
  source: string | null;
  width: number;
  height: number;
  caption: Content;
}

// A row's width in units of its height. Two landscape photos fill one, and so do three upright ones.
const FULL_ROW = 2.05;
const WIDEST_ROW = 3.6;
const UNFILLED_ROW = 2.67;

/** Panoramas and long screenshots get the room of an ordinary photo, and are fitted into it. */
const shapeOf = ({ width, height }: Picture) => Math.min(1.8, Math.max(0.7, width / height || 1));

const widthOf = (row: Picture[]) => row.reduce((sum, picture) => sum + shapeOf(picture), 0);

function intoRows(pictures: Picture[]): Picture[][] {
  const rows: Picture[][] = [];
  for (const picture of pictures) {
    const row = rows.at(-1);
    if (row && widthOf(row) < FULL_ROW && widthOf([...row, picture]) <= WIDEST_ROW) row.push(picture);
    else rows.push([picture]);
  }
  return rows;
}

const percent = (share: number) => `${(share * 100).toFixed(2)}%`;

function figure(picture: Picture, rowWidth: number, unreadable: string): Markup {
  const shape = shapeOf(picture);
  const content = picture.source ? html`<img src="${picture.source}" alt="" />` : html`<p>${unreadable}</p>`;
  return html`<figure style="width: ${percent(shape / rowWidth)}">
    <div class="frame" style="padding-top: ${percent(1 / shape)}">${content}</div>
    <figcaption>${picture.caption}</figcaption>
  </figure>`;
}

/** Blocks for a `section`: rows of equally high pictures, uncropped, each above its caption. */
export function galleryRows(pictures: Picture[], unreadable: string): Markup[] {
  return intoRows(pictures).map((row) => {
    const width = widthOf(row) < FULL_ROW ? UNFILLED_ROW : widthOf(row);
    return html`<div class="gallery">${row.map((picture) => figure(picture, width, unreadable))}</div>`;
  });
}
