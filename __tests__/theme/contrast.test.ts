import { badgeColors, darkColors, lightColors } from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;
const BACKGROUND_NAMES = ['background', 'surface', 'surfaceMuted'];

function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_, colors) => {
  const foregroundNames = Object.keys(colors).filter(
    (name) => ![...BACKGROUND_NAMES, 'onPrimary'].includes(name),
  );

  test.each(foregroundNames)('%s is readable on every background', (name) => {
    const ratios = BACKGROUND_NAMES.map((backgroundName) =>
      calculateContrastRatio(colors[name], colors[backgroundName]),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(['primary', 'danger'])('onPrimary is readable on %s', (name) => {
    const ratio = calculateContrastRatio(colors.onPrimary, colors[name]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(badgeColors.gradient)('the badge text is readable on %s', (color) => {
  const ratio = calculateContrastRatio(badgeColors.text, color);
  expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
