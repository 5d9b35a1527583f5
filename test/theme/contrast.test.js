import { PALETTE, TONES } from '../../src/theme/colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_PAIRS = [PALETTE.page, PALETTE.surface].flatMap((background) =>
  [
    PALETTE.text,
    PALETTE.secondaryText,
    PALETTE.subtleText,
    ...Object.values(TONES).map((tone) => tone.accent),
  ].map((color) => [color, background]),
);

const TONE_PAIRS = Object.values(TONES).flatMap(({ accent, tint, figure }) => [
  [PALETTE.inverseText, accent],
  [PALETTE.inverseText, figure],
  [figure, tint],
  [PALETTE.secondaryText, tint],
  [TONES.brand.accent, tint],
]);

const OTHER_PAIRS = [
  [PALETTE.secondaryText, PALETTE.track],
  [PALETTE.text, PALETTE.highlight],
  [PALETTE.inverseLink, TONES.neutral.figure],
];

test.each([...PAGE_PAIRS, ...TONE_PAIRS, ...OTHER_PAIRS])(
  'text in %s on %s has a contrast of at least 4.5',
  (color, background) => {
    expect(getContrastRatio(color, background)).toBeGreaterThanOrEqual(4.5);
  },
);

test('an input’s border has a contrast of at least 3', () => {
  expect(getContrastRatio(PALETTE.inputBorder, PALETTE.page)).toBeGreaterThanOrEqual(3);
});
