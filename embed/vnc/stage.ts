import type { Size, VncInput } from '../../src/types/vnc'

const BUTTONS = { left: 1, right: 2 }
/** More than noVNC needs for one notch. */
const WHEEL_DELTA = 100

// noVNC draws one CSS pixel for each of the guest's. The body is then moved and scaled as a whole, which takes the
// cursor that noVNC puts there along with it.
const { style } = document.body
export const stage = document.getElementById('root') as HTMLElement
Object.assign(style, { position: 'fixed', overflow: 'visible', transformOrigin: '0 0' })
Object.assign(stage.style, { width: 'max-content', height: 'auto' })

let buttonsDown = 0

export function watchGuestSize(report: (size: Size) => void): void {
  new MutationObserver(() => {
    const canvas = stage.querySelector('canvas')
    if (canvas?.width && canvas.height) report({ width: canvas.width, height: canvas.height })
  }).observe(stage, { subtree: true, attributeFilter: ['width', 'height'] })
}

export function place({ x, y, scale }: VncInput & { type: 'place' }): void {
  style.transform = `translate(${x}px, ${y}px) scale(${scale})`
}

/**
 * noVNC takes the pointer from mouse events alone, and those hold whole CSS pixels. With the transform lifted for the
 * moment, that is exactly the guest's pixel at any zoom.
 */
function dispatch(event: MouseEvent): void {
  const { transform } = style
  style.transform = 'scale(1)'
  stage.querySelector('canvas')?.dispatchEvent(event)
  style.transform = transform
}

export function point({ x, y, held }: VncInput & { type: 'pointer' }): void {
  const buttons = held ? BUTTONS[held] : 0
  const type = buttons === buttonsDown ? 'mousemove' : buttons ? 'mousedown' : 'mouseup'
  buttonsDown = buttons
  dispatch(new MouseEvent(type, { clientX: x, clientY: y, buttons }))
  // Just after a release noVNC looks for its canvas at that position, finds it moved away, and hides the cursor.
  if (type === 'mouseup') setTimeout(() => dispatch(new MouseEvent('mouseover', { clientX: x, clientY: y })))
}

export function turnWheel({ x, y, right, down }: VncInput & { type: 'wheel' }): void {
  dispatch(new WheelEvent('wheel', { clientX: x, clientY: y, deltaX: right * WHEEL_DELTA, deltaY: down * WHEEL_DELTA }))
}
