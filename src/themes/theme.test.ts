import tokens from './tokens.json';

const TEXT_ON_FILL = [
  ['foreground', 'background'],
  ['foregroundMuted', 'background'],
  ['foregroundMuted', 'surfaceMuted'],
  ['primary', 'background'],
  ['primary', 'primaryMuted'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onAccent', 'accent'],
  ['onBrand', 'brand'],
  ['onInk', 'ink'],
  ['womenOnly', 'womenOnlyMuted'],
  ['danger', 'dangerMuted'],
  ['warning', 'warningMuted'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(tokens.colors))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_ON_FILL)('%s has at least 5:1 contrast on %s', (text, fill) => {
    const luminances = [colors[text], colors[fill]].map((color) => getLuminance(color) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(5);
  });
});
