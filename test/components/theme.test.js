import { themes } from '../../components/theme.js'

const MIN_CONTRAST_RATIO = 4.5
const TEXT_COLORS = ['primary', 'secondary', 'accentText', 'amber', 'event', 'danger']
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => ['background', 'card', 'raised'].map((fill) => [text, fill])),
  ['primary', 'outline'],
  ['onAccent', 'accent'],
  ['onAmber', 'amber'],
  ['onDanger', 'dangerFill'],
]

function parseChannels(color) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16))
  return color.match(/\d+/g).slice(0, 3).map(Number)
}

// WCAG 2 relative luminance.
function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrastRatio(...colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

test.each(Object.values(themes))('every text of the $name theme has enough contrast', (theme) => {
  const weakPairs = COLOR_PAIRS.filter(
    (pair) => computeContrastRatio(...pair.map((name) => theme.colors[name])) < MIN_CONTRAST_RATIO
  )

  expect(weakPairs).toEqual([])
})

test('the night theme defines every colour', () => {
  expect(Object.keys(themes.night.colors)).toEqual(Object.keys(themes.standard.colors))
})

test('every colour of the night theme is red or black', () => {
  const otherColors = Object.values(themes.night.colors).filter((color) => {
    const [red, green, blue] = parseChannels(color)
    return Math.max(green, blue) > red / 5
  })

  expect(otherColors).toEqual([])
})
