const path = require('node:path');
const tokens = require('./src/themes/tokens.json');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

module.exports = {
  content: ['src/**/*.tsx', 'dev/*.tsx', 'dev/components/*.tsx'].map((glob) =>
    path.join(__dirname, glob),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // `ThemeScope` assigns the variables.
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.colors.light, (_, name) => `var(--${name})`),
    },
    extend: {
      borderRadius: mapValues(tokens.radii, (radius) => `${radius}px`),
      spacing: mapValues(tokens.spacing, (length) => `${length}px`),
    },
  },
};
