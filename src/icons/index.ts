// A namespace and not an object, so that each drawing is loaded when it is first shown.
import * as ICONS from './drawings'

export { ICONS }

export type IconName = keyof typeof ICONS
