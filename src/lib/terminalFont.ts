export const TERMINAL_FONT_SIZE = { least: 8, most: 24 }

export const clampFontSize = (size: number): number =>
  Math.min(Math.max(Math.round(size), TERMINAL_FONT_SIZE.least), TERMINAL_FONT_SIZE.most)
