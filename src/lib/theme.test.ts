import { DARK, greyed, LIGHT, tint } from './theme'

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255)

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

function contrast(ink, ground, wash = '#00000000') {
  const over = channels(wash)
  const washed = channels(ground).map((value, at) => value + (over[at] - value) * over[3])
  const [dark, light] = [luminance(channels(ink)), luminance(washed)].sort((a, b) => a - b)
  return (light + 0.05) / (dark + 0.05)
}

describe.each(Object.entries({ light: LIGHT, dark: DARK, greyedLight: greyed(LIGHT), greyedDark: greyed(DARK) }))(
  '%s',
  (_, theme) => {
    const { onFill, ...inks } = theme.ink

    test.each(Object.keys(inks))('%s words reach 4.5:1 on every ground', (ink) => {
      for (const ground of [theme.page, theme.surface, theme.topBar, theme.field]) {
        expect(contrast(inks[ink], ground)).toBeGreaterThanOrEqual(4.5)
      }
    })

    test.each(Object.keys(theme.fill))('a %s chip and filled button reach 4.5:1', (tone) => {
      expect(contrast(inks[tone], theme.surface, tint(theme, tone))).toBeGreaterThanOrEqual(4.5)
      expect(contrast(onFill, inks[tone])).toBeGreaterThanOrEqual(4.5)
    })
  },
)
