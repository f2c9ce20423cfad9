import { expect, test, vi } from 'vitest';
import { TONES } from '../../src/components/common/tones';
import { PALETTES } from '../../src/constants/theme';

vi.mock('react-native', () => ({ Platform: { select: () => '' } }));

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (texts: string[], grounds: string[]) => texts.flatMap((text) => grounds.map((ground) => [text, ground]));

const TEXT_ON_GROUND = [
  ...pairs(['text', 'textSecondary', 'link', 'gain', 'loss', 'success', 'warning', 'danger'], ['page', 'card']),
  ...pairs(['text', 'textOnTint', 'link'], ['well', 'brandTint', 'successTint', 'warningTint', 'dangerTint']),
  // A table's marked row.
  ...pairs(['gain', 'loss', 'textSecondary'], ['brandTint']),
  ...pairs(['onBrand'], ['band', 'action', 'dangerFill', 'toast']),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
  ['onBrandMuted', 'band'],
  ['toastAction', 'toast'],
];

test.each(pairs(['light', 'dark'], ['green', 'red']))('text reaches 4.5:1 in %s with %s gains', (theme, gains) => {
  const palette = PALETTES[theme][gains];
  expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([]);
});
