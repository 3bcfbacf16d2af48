// Renders the app icons and the splash images from assets/identity/mark.svg.
import { readFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { DARK, FIXED, LIGHT } from '@/lib/theme'
import { findProgram } from '../test/support/findProgram'

const FOLDER = 'assets/identity'
const SIZE_PX = 1024
/** An Android launcher may crop its icon to the middle two thirds. */
const ADAPTIVE_SCALE = 0.6

const PICTURES: Record<string, { ink: string; ground?: string; scale?: number }> = {
  icon: { ink: FIXED.white, ground: LIGHT.ink.blue },
  'icon-tinted': { ink: FIXED.white, ground: FIXED.black },
  'icon-adaptive': { ink: FIXED.white, scale: ADAPTIVE_SCALE },
  'mark-light': { ink: LIGHT.ink.blue },
  'mark-dark': { ink: DARK.ink.blue },
}

async function draw(): Promise<void> {
  const mark = readFileSync(`${FOLDER}/mark.svg`, 'utf8')
  const browser = await chromium.launch({
    executablePath: findProgram('chromium', 'chromium-browser', 'google-chrome'),
  })
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } })
  for (const [name, { ink, ground = 'none', scale = 1 }] of Object.entries(PICTURES)) {
    const style = `body{margin:0;background:${ground}}svg{display:block;color:${ink};scale:${scale}}`
    await page.setContent(`<style>${style}</style>${mark}`)
    await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: ground === 'none' })
  }
  await browser.close()
}

void draw()
