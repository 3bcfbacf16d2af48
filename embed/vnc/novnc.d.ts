// The part of noVNC's documented API that the page uses. The published types describe 1.6, under another path.
declare module '@novnc/novnc' {
  export default class RFB extends EventTarget {
    constructor(target: HTMLElement, channel: object, options: { credentials: { password?: string } })
    focusOnClick: boolean
    sendKey(keysym: number, code: string | null, down: boolean): void
    disconnect(): void
  }
}
