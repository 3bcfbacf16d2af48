import type { TextStyle } from 'react-native'

/** Blue can be chosen. Green is running or healthy, amber paused or doubtful, red failed, grey off or unknown. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'grey'
export type Ink = Tone | 'strong' | 'supporting' | 'faint' | 'onFill'

export interface Theme {
  scheme: 'light' | 'dark'
  page: string
  surface: string
  topBar: string
  field: string
  line: string
  fieldLine: string
  /** For words, icons and outlines: each reaches 4.5:1 on every ground. */
  ink: Record<Ink, string>
  /** Brighter, for rings, bars and dots, which always have a figure or a word beside them. */
  fill: Record<Tone, string>
}

export const LIGHT: Theme = {
  scheme: 'light',
  page: '#ffffff',
  surface: '#f8f9fa',
  topBar: '#f8f9fa',
  field: '#ffffff',
  line: '#dddddd',
  fieldLine: '#8f8f8f',
  ink: {
    strong: '#222222',
    supporting: '#555555',
    faint: '#727272',
    onFill: '#ffffff',
    blue: '#0a67b2',
    green: '#327335',
    amber: '#945800',
    red: '#c4170b',
    grey: '#555555',
  },
  fill: { blue: '#2196f3', green: '#4caf50', amber: '#ff9800', red: '#f44336', grey: '#999999' },
}

export const DARK: Theme = {
  scheme: 'dark',
  page: '#121212',
  surface: '#1e1e1e',
  topBar: '#1a1a1a',
  field: '#2a2a2a',
  line: '#333333',
  fieldLine: '#757575',
  ink: {
    strong: '#e0e0e0',
    supporting: '#aaaaaa',
    faint: '#919191',
    onFill: '#121212',
    blue: '#64b5f6',
    green: '#66bb6a',
    amber: '#ffa726',
    red: '#f16865',
    grey: '#aaaaaa',
  },
  fill: { blue: '#64b5f6', green: '#66bb6a', amber: '#ffa726', red: '#ef5350', grey: '#757575' },
}

/** The same in both themes. */
export const FIXED = { scrim: '#00000080', black: '#000000', white: '#ffffff' }

/** For cached content. Hues go and contrast stays; words that can still be chosen stay blue. */
export function greyed(theme: Theme): Theme {
  const { supporting } = theme.ink
  const { grey } = theme.fill
  return {
    ...theme,
    ink: { ...theme.ink, strong: supporting, green: supporting, amber: supporting, red: supporting },
    fill: { blue: grey, green: grey, amber: grey, red: grey, grey },
  }
}

/** The tone at 13%, as the ground for words of the same tone. */
export const tint = (theme: Theme, tone: Tone): string => `${theme.fill[tone]}21`

export const FONT = {
  regular: 'Roboto-Regular',
  semibold: 'Roboto-SemiBold',
  bold: 'Roboto-Bold',
  mono: 'RobotoMono-Regular',
}

export const TYPE = {
  pageTitle: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 32 },
  sheetTitle: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
  name: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 19 },
  input: { fontFamily: FONT.regular, fontSize: 14 },
  body: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  strong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.regular, fontSize: 11, lineHeight: 14 },
  chip: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: FONT.mono, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>

export const RADIUS = { bar: 2, chip: 4, rowButton: 6, field: 8, strip: 10, card: 12, group: 14, sheet: 20, toast: 24 }

export const SPACE = { inline: 6, row: 8, gutter: 12, card: 14, form: 16, heading: 24, end: 32 }

/** The least height and width of anything that can be pressed. */
export const TARGET = 44

export const MAX_WIDTH = { page: 720, sheet: 560 }
