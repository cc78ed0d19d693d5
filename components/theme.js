// Design tokens. NativeWind, Paper and Skia all read their colours from these palettes.

const standardColors = {
  background: '#000000',
  card: '#18181b',
  raised: '#27272a',
  outline: '#3f3f46',
  hairline: 'rgba(255,255,255,0.12)',
  grid: 'rgba(255,255,255,0.09)',
  scrim: 'rgba(0,0,0,0.72)',
  primary: '#fafafa',
  secondary: '#a1a1aa',
  accent: '#10b981',
  onAccent: '#022c22',
  accentText: '#6ee7b7',
  accentTint: 'rgba(16,185,129,0.14)',
  trace: '#34d399',
  amber: '#fbbf24',
  onAmber: '#1c1400',
  amberTint: 'rgba(251,191,36,0.10)',
  amberOutline: 'rgba(251,191,36,0.40)',
  event: '#7dd3fc',
  danger: '#f87171',
  dangerFill: '#dc2626',
  onDanger: '#ffffff',
  thumbOn: '#ffffff',
  recording: '#ef4444',
}

// Green and blue stay near zero to preserve dark adaptation. Pure red on black has a contrast of
// only 5.25:1, so text is close to full red and surfaces are close to black.
const nightColors = {
  background: '#000000',
  card: '#0d0000',
  raised: '#1c0000',
  outline: '#380000',
  hairline: 'rgba(255,0,0,0.30)',
  grid: 'rgba(255,0,0,0.18)',
  scrim: 'rgba(0,0,0,0.80)',
  primary: '#ff2a1a',
  secondary: '#fa0000',
  accent: '#f00000',
  onAccent: '#000000',
  accentText: '#ff2a1a',
  accentTint: 'rgba(255,0,0,0.12)',
  trace: '#ff1400',
  amber: '#ff2a1a',
  onAmber: '#000000',
  amberTint: 'rgba(255,0,0,0.08)',
  amberOutline: 'rgba(255,0,0,0.55)',
  event: '#fa0000',
  danger: '#ff2a1a',
  dangerFill: '#f00000',
  onDanger: '#000000',
  thumbOn: '#000000',
  recording: '#ff1400',
}

export const themes = {
  standard: { name: 'standard', colors: standardColors },
  night: { name: 'night', colors: nightColors },
}

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  display: 'SpaceGrotesk_500Medium',
}

export const radii = { control: 12, card: 16, sheet: 20 }

/** The name of a colour in CSS variables and class names: "accentTint" gives "accent-tint". */
export function getColorToken(colorName) {
  return colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
}
