type Fields = Record<string, string>;

interface Card {
  heading: string;
  issuer: string;
  color: string;
  /** Two to a row. */
  fields: Fields;
}

const text = (x: number, y: number, size: number, content: string, attributes = '') =>
  `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${content.replace(/[<&]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</text>`;

function fieldGrid(fields: Fields, left: number, columnWidth: number): string {
  const cells = Object.entries(fields).map(([label, value], index) => {
    const x = left + (index % 2) * columnWidth;
    const y = 200 + Math.floor(index / 2) * 120;
    return text(x, y, 22, label.toUpperCase(), 'fill="#5d6877"') + text(x, y + 44, 34, value, 'font-weight="bold"');
  });
  return cells.join('');
}

function cardAround(body: string, { heading, issuer, color }: Omit<Card, 'fields'>): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1012" height="638" fill="#18212e" font-family="Arial, Helvetica, sans-serif">
    <pattern id="waves" width="92" height="20" patternUnits="userSpaceOnUse">
      <path d="M0 10Q23-6 46 10T92 10" fill="none" stroke="${color}" stroke-opacity=".1" stroke-width="2"/>
    </pattern>
    <rect width="1012" height="638" fill="#f3f6f9"/><rect width="1012" height="638" fill="url(#waves)"/>
    ${text(506, 420, 150, 'SPECIMEN', `text-anchor="middle" font-weight="bold" fill="${color}" opacity=".1" transform="rotate(-14 506 370)"`)}
    <rect width="1012" height="128" fill="${color}"/>
    ${text(48, 62, 44, heading.toUpperCase(), 'fill="#fff" font-weight="bold"')}${text(48, 104, 28, issuer, 'fill="#fff"')}
    ${body}
    ${text(48, 596, 24, 'SPECIMEN · NOT A REAL DOCUMENT', 'fill="#b3261e" font-weight="bold" letter-spacing="2"')}
  </svg>`;
}

const PORTRAIT = `<rect x="48" y="176" width="240" height="320" rx="12" fill="#ccd6e2"/>
  <circle cx="168" cy="300" r="62" fill="#8495aa"/><path d="M64 496q0-116 104-116t104 116Z" fill="#8495aa"/>`;

/** Looks like a stacked barcode, and holds nothing. */
const BARS = Array.from({ length: 8 * 76 }, (_, index) => {
  const width = 2 + Math.round(Math.abs(Math.sin(index * index)) * 8);
  return `<rect x="${50 + (index % 76) * 12}" y="${320 + Math.floor(index / 76) * 24}" width="${width}" height="24"/>`;
}).join('');

export const paperCard = (card: Card) => cardAround(fieldGrid(card.fields, 48, 480), card);

export const licenseFront = (card: Card) => cardAround(PORTRAIT + fieldGrid(card.fields, 332, 330), card);

export const licenseBack = (card: Card) => cardAround(BARS + fieldGrid(card.fields, 48, 480), card);
