const colors = require('./src/constants/colors.json');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // Tailwind's reset colours placeholders with gray-400, which is too faint to read.
      colors: { ...colors, gray: { 400: colors['ink-soft'] } },
      borderRadius: { field: '12px', card: '16px', dialog: '24px', header: '28px' },
      spacing: { target: '44px', field: '52px', button: '54px' },
    },
  },
};
