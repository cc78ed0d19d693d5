const { fontFamilies, getColorToken, radii, themes } = require('./components/theme.js')

const colors = Object.fromEntries(
  Object.keys(themes.standard.colors)
    .map(getColorToken)
    .map((token) => [token, `var(--${token})`])
)

module.exports = {
  content: { relative: true, files: ['./App.js', './{screens,components}/**/*.js', './dev/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Only the theme's colours exist, so that night vision reaches every class.
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: {
      regular: [fontFamilies.regular],
      strong: [fontFamilies.semibold],
      display: [fontFamilies.display],
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])
      ),
    },
  },
}
