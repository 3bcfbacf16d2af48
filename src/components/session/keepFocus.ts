import type { PointerEvent } from 'react-native'

/** As a control's `onPointerDown`: pressing it leaves the focus, and so the keyboard, where it is. */
export const keepFocus = (event: PointerEvent): void => event.preventDefault()
