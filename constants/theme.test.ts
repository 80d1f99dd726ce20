import { DARK_COLORS, LIGHT_COLORS, PALETTE } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(colorHex) {
  const [red, green, blue] = colorHex.match(/\w\w/g).map((channelHex) => {
    const channel = Number.parseInt(channelHex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const [darker, lighter] = [getLuminance(firstColor), getLuminance(secondColor)].sort(
    (first, second) => first - second,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(['text', 'secondary', 'muted', 'accent', 'link', 'success', 'warning', 'danger'])(
    'has 4.5:1 contrast for %s on every surface',
    (name) => {
      const ratios = ['background', 'card', 'row', 'tabBar'].map((surface) =>
        getContrastRatio(colors[name], colors[surface]),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

it.each(Object.entries(PALETTE))('has 4.5:1 contrast for white on %s', (_, colorHex) => {
  expect(getContrastRatio('#FFFFFF', colorHex)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
