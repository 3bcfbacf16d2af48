/** Runs in the page, and so uses nothing from outside itself. */
function layoutFlaws() {
  const LEAST_TARGET = 44
  const SLACK = 1
  const CONTROLS = 'input, textarea, [role=button], [role=link], [role=switch], [role=tab], [role=radio]'
  const PLAIN_WORDS = /(?<=^|\s)([a-z]{2,14}|[\d,.]{2,9})(?=[.,]?(\s|$))/gi
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]')
  const nameOf = (element) => `"${element.ariaLabel ?? element.textContent.slice(0, 60)}"`
  const textsOf = (element) => [...element.childNodes].filter((node) => node instanceof Text && node.data.trim())
  const isShortened = (element) => getComputedStyle(element).textOverflow === 'ellipsis'

  const isSmall = (element) => Math.min(element.offsetWidth, element.offsetHeight) < LEAST_TARGET
  const sticksOut = (element) => {
    const { left, right } = element.getBoundingClientRect()
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const scrollsSideways = getComputedStyle(outer).overflow === 'auto hidden'
      if (scrollsSideways || isShortened(outer)) break
      const room = outer.getBoundingClientRect()
      if (room.width > 0 && (left < room.left - SLACK || right > room.right + SLACK)) return true
    }
    return textsOf(element).length > 0 && !isShortened(element) && element.scrollWidth > element.clientWidth + SLACK
  }
  const breaksAWord = (element) =>
    textsOf(element).some((text) =>
      [...text.data.matchAll(PLAIN_WORDS)].some(({ 0: word, index }) => {
        const range = new Range()
        range.setStart(text, index)
        range.setEnd(text, index + word.length)
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
      }),
    )

  const controls = [...document.querySelectorAll(CONTROLS)].filter(isShown)
  const words = [...document.querySelectorAll('#root *')].filter((each) => textsOf(each).length > 0 && isShown(each))
  return [
    ...controls.filter(isSmall).map((element) => `${nameOf(element)} is too small to tap`),
    ...[...controls, ...words].filter(sticksOut).map((element) => `${nameOf(element)} sticks out sideways`),
    ...words.filter(breaksAWord).map((element) => `${nameOf(element)} breaks in the middle of a word or a figure`),
  ]
}

export const layoutFlawsIn = (page) => page.evaluate(layoutFlaws)

/** A browser knows no maxFontSizeMultiplier, so these repeat it: for rings, key caps, the tab bar and its badge. */
const MOST_SCALE = {
  ':root': Infinity,
  '[role=img]': 1.3,
  '[role=toolbar], [role=tablist]:not([aria-label])': 1.2,
  '[role=tab] [role=img]': 1,
}

/** As a phone's text size setting does. */
export function scaleText(page, scale) {
  const scales = Object.entries(MOST_SCALE).map(([where, most]) => `${where}{--text-scale:${Math.min(scale, most)}}`)
  return page.evaluate(async (css) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const size of ['fontSize', 'lineHeight']) {
        if (style?.[size]?.endsWith('px')) style[size] = `calc(${style[size]} * var(--text-scale, 1))`
      }
    }
    document.adoptedStyleSheets = [await new CSSStyleSheet().replace(css)]
  }, scales.join(''))
}
