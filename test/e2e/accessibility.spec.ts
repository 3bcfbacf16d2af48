import axe from 'axe-core'
import { isEnumType } from 'graphql'
import { schemaFor } from '../../dev/server/graphql/schema'
import { lengthenNames, makeAiling } from './ailingServer'
import { expect } from './fixtures'
import { layoutFlawsIn, scaleText } from './layout'
import { test } from './tour'

const LARGE_TEXT = 1.6
const LEFTOVERS = /\b(NaN|undefined|null|Infinity|Invalid Date|TODO|[Ll]orem|[A-Z]+(_[A-Z]+)+)\b|\[object |[${]\{/g
/** Values of the API's enums that are also plain words on a screen. */
const PLAIN_WORDS = ['OK', 'TCP', 'UDP']
/** What these show was written by others. */
const VERBATIM = ['Container log', 'System log', 'Licence']

const seriousViolations = (page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false })
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`))
  })

async function unfinishedWords(page, server) {
  const enums = Object.values(schemaFor(server.state).getTypeMap()).filter(isEnumType)
  const raw = enums.flatMap((type) => type.getValues().map(({ name }) => name))
  const seenAndSpoken = await page.locator('#root').ariaSnapshot()
  const capitals = seenAndSpoken.match(/\b[A-Z]+\b/g) ?? []
  return [
    ...(seenAndSpoken.match(LEFTOVERS) ?? []),
    ...capitals.filter((word) => raw.includes(word) && !PLAIN_WORDS.includes(word)),
  ]
}

async function inspect({ page, shot }, server, screen) {
  const picture = `${test.info().titlePath[1]}/${screen}`
  const expectNone = (flaws, what) => expect.soft(flaws, `${screen}: ${what}`).toEqual([])
  expectNone(await seriousViolations(page), 'axe')
  expectNone(await layoutFlawsIn(page), 'layout')
  if (!VERBATIM.includes(screen)) expectNone(await unfinishedWords(page, server), 'words')
  await shot(picture)
  await scaleText(page, LARGE_TEXT)
  expectNone(await layoutFlawsIn(page), 'layout with large text')
  await shot(`${picture}, large text`)
  await scaleText(page, 1)
}

test.use({ viewport: { width: 320, height: 640 } })

for (const [colorScheme, apiVersion, ssh] of [
  ['light', '4.37.2', true],
  ['dark', '4.37.2', true],
  ['light', '4.25.3', false],
]) {
  test.describe(`in ${colorScheme}, on API ${apiVersion}, ${ssh ? 'with' : 'without'} SSH`, () => {
    test.use({ colorScheme, serverOptions: { apiVersion, name: 'The_big_server_under_the_basement_stairs' } })

    test('every screen is accessible and finished on a small phone', async ({ phone, page, server, tour }) => {
      makeAiling(server)
      lengthenNames(server)
      await page.addInitScript(`if (window === top) { ${axe.source} }`)
      await phone.open({ servers: [] })
      await expect(page.getByText('No servers yet')).toBeVisible()
      await inspect(phone, server, 'First launch')
      await phone.open({ ssh })
      await tour({ ssh, atStop: (screen) => inspect(phone, server, screen) })
    })
  })
}
