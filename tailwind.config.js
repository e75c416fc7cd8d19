const path = require('node:path');

const tokens = require('./src/theme/tokens.json');

function mapEntries(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(key, value)])
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeProvider sets these variables to the light or the dark palette.
      colors: mapEntries(tokens.colors.light, (name) => `var(--${name})`),
      borderRadius: mapEntries(tokens.radii, (_name, radius) => `${radius}px`),
    },
  },
};
