const defaults = require('tailwindcss/defaultTheme');
const colors = require('./src/constants/colors.json');

// Fixed, so that a browser's larger font size grows the text and not the space around it.
const steps = Object.fromEntries(
  Object.entries(defaults.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each of these gives every element CSS variables or pseudo-elements for a browser to work out.
  // public/index.html has the reset, and `bg-ink/50` needs no opacity plugin.
  corePlugins: {
    preflight: false,
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors,
      borderRadius: { field: '12px', card: '16px', dialog: '24px', header: '28px' },
      spacing: { ...steps, target: '44px', field: '52px', button: '54px' },
    },
  },
};
