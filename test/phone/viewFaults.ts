// What a browser forgives in a view, and a phone crashes on, drops or hides from a screen reader.
import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { Platform, processColor, StyleSheet } from 'react-native'
import STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes'
import { expo } from '../../app.json'

const CONVERSIONS =
  'node_modules/react-native/ReactCommon/react/renderer/components/view/accessibilityPropsConversions.h'
const namesOf = (type) =>
  readFileSync(CONVERSIONS, 'utf8').match(new RegExp(`(?<=== ")\\w+(?=.*\\n.*result = \\(?${type}::)`, 'g'))
const ROLES = namesOf('Role')
const IOS_TRAITS = [...namesOf('AccessibilityTraits'), 'checkbox', 'radio']

const FONTS = expo.plugins.find(([name]) => name === 'expo-font')[1].fonts.map((file) => basename(file, '.ttf'))
const LENGTH = /^(margin|padding|inset|top$|left$|right$|bottom$|flexBasis|fontSize)|(width|height|gap|radius)$/i

function isValidStyle(name, value) {
  if (value === undefined || value === null) return true
  if (!(name in STYLES)) return false
  if (typeof value === 'number') return Number.isFinite(value)
  if (/color$/i.test(name)) return processColor(value) !== undefined
  return !LENGTH.test(name) || /^(auto|-?[\d.]+%)$/.test(value)
}

function* faultsOf({ type, props, children }, { inText, inElement }) {
  const style = StyleSheet.flatten(props.style) ?? {}
  const isControl = !!props.onClick && props.accessible
  for (const [name, value] of Object.entries(style)) if (!isValidStyle(name, value)) yield `the style ${name}: ${value}`
  if (type !== 'Text' && children?.some((child) => typeof child === 'string')) yield 'text outside a Text'
  if (type === 'Text' && !inText && !FONTS.includes(style.fontFamily)) yield 'a font that the build does not embed'
  if (style.fontWeight || style.fontStyle) yield 'a weight or slant, for which Android leaves an embedded font'
  if (props.role && !ROLES.includes(props.role)) yield `the unknown role ${props.role}`
  if (!Number.isInteger(props['aria-valuenow'] ?? 0)) yield 'a fraction where the native side takes a whole number'
  if (/NaN|Infinity|undefined/.test(props.d ?? '')) yield 'a path that cannot be parsed'
  if (isControl && inElement) yield 'a control inside an accessible view, where VoiceOver cannot reach it'
  if (isControl && Platform.OS === 'ios' && !IOS_TRAITS.includes(props.role)) yield 'a role that VoiceOver does not say'
  if (['img', 'progressbar'].includes(props.role) && !props.accessible && !inElement) yield 'a name that is never read'
}

export const wordsIn = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(wordsIn).filter(Boolean).join(' ')

/** `node` is a rendered tree as JSON. */
export function viewFaults(node, within = {}) {
  if (typeof node === 'string') return []
  const { type, props, children } = node
  const inner = { inText: within.inText || type === 'Text', inElement: within.inElement || props.accessible }
  return [
    ...[...faultsOf(node, within)].map(
      (fault) => `${type} "${props['aria-label'] ?? wordsIn(node).slice(0, 40)}" has ${fault}`,
    ),
    ...(children ?? []).flatMap((child) => viewFaults(child, inner)),
  ]
}
