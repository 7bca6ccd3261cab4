const { darkColors, fontFamilies, radii } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // AppThemeProvider sets these variables to the active palette.
    colors: Object.fromEntries(
      Object.keys(darkColors).map((token) => [token, `var(--color-${token})`]),
    ),
    fontFamily: Object.fromEntries(
      Object.entries(fontFamilies).map(([weight, family]) => [
        `inter-${weight}`,
        family,
      ]),
    ),
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
