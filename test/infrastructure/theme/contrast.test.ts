import { themes, tint } from '@/src/infrastructure/theme/tokens';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((rgb) => luminance(rgb) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const blend = (top, ground) => ground.map((value, index) => value + (top[index] - value) * top[3]);

const SURFACES = ['page', 'header', 'card', 'inset', 'input'];
const TINTS = ['infoTint', 'successTint', 'warningTint', 'errorTint'];
const GROUNDS_OF_INK = {
  text: [...SURFACES, ...TINTS],
  secondary: [...SURFACES, ...TINTS],
  primary: [...SURFACES, ...TINTS],
  info: [...SURFACES, 'infoTint'],
  success: [...SURFACES, 'successTint'],
  warning: [...SURFACES, 'warningTint'],
  error: [...SURFACES, 'errorTint'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onError: ['error'],
  onBrand: ['brand'],
  onBrandSecondary: ['brand'],
  onToast: ['toast'],
  onViewer: ['viewer'],
};

describe.each(Object.values(themes))('$scheme', ({ colors, tones }) => {
  test('text has a contrast of 4.5 on every ground it is drawn on', () => {
    const pairs = Object.entries(GROUNDS_OF_INK).flatMap(([ink, grounds]) => grounds.map((ground) => [ink, ground]));
    expect(pairs.filter((pair) => contrast(...pair.map((name) => channels(colors[name]))) < 4.5)).toEqual([]);
  });

  test('tile icons and the track of a switch have a contrast of 3', () => {
    const card = channels(colors.card);
    const faint = Object.entries(tones).filter(
      ([, tone]) => contrast(channels(tone), blend(channels(tint(tone)), card)) < 3,
    );
    expect(faint).toEqual([]);
    expect(contrast(channels(colors.outline), card)).toBeGreaterThanOrEqual(3);
  });
});
