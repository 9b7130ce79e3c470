module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: require('./src/constants/colors.json'),
      borderRadius: { field: '12px', card: '16px', dialog: '24px', header: '28px' },
      spacing: { target: '44px', field: '52px', button: '54px' },
    },
  },
};
