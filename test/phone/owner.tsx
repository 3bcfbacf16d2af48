// Launches the real entry, and uses it as its owner would.
import { readdirSync, readFileSync } from 'node:fs'
import { AppRegistry } from 'react-native'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure'
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy'
import { WINDOW } from './device'
import { motionFaults } from './motionFaults'
import { viewFaults, wordsIn } from './viewFaults'

const PATIENCE_MS = 30_000

/** The libraries' own notices, which say nothing of Belfry. */
const HARMLESS = /are worklets and some are not|InteractionManager has been deprecated/
const complaints = []
let Root

export function launch() {
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation(
        (...parts) => HARMLESS.test(parts[0]) || complaints.push(parts.map((part) => part?.stack ?? part).join(' ')),
      )
  }
  const register = jest.spyOn(AppRegistry, 'registerComponent')
  jest.requireActual('../../index')
  Root = register.mock.lastCall[1]()
  openWindow()
}

export function openWindow() {
  render(<Root />)
  // From here on the server drives the app, in real time.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
}

/** Otherwise Babel would compile each on its first use, and a request under way could run out of time. */
export function loadEveryModule() {
  const files = readdirSync('src', { recursive: true }).filter((file) => /^(?!platform)[^.]+\.tsx?$/.test(file))
  for (const file of files) {
    const libraries = readFileSync(`src/${file}`, 'utf8').match(/(?<= from ')@?\w[^']*(?='$)/gm) ?? []
    for (const name of [`../../src/${file}`, ...libraries]) jest.requireActual(name)
  }
}

const trees = () => [screen.toJSON() ?? []].flat()

export const until = (check) =>
  waitFor(check, {
    timeout: PATIENCE_MS,
    onTimeout: ({ message }) =>
      new Error([message.split('\n\n')[0], `On screen: ${trees().map(wordsIn)}`, ...complaints].join('\n')),
  })

const laidOut = new WeakSet()

function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (!laidOut.has(view)) view.props.onLayout({ nativeEvent: { layout: WINDOW }, persist() {} })
    laidOut.add(view)
  }
}

/** Waits for the words, then checks all that is drawn. */
export async function see(words) {
  await until(() => {
    layOut()
    screen.getAllByText(words)
  })
  expect(complaints.splice(0)).toEqual([])
  expect([...new Set(trees().flatMap((tree) => viewFaults(tree)))]).toEqual([])
  expect(motionFaults(screen.UNSAFE_root)).toEqual([])
}

export async function tap(name) {
  const controls = await until(() =>
    screen.getAllByRole(/^(button|link|radio|switch|tab)$/, { name, disabled: false, busy: false }),
  )
  fireEvent.press(controls.at(-1))
}

export const type = async (label, text) => fireEvent.changeText(await until(() => screen.getByLabelText(label)), text)

/** Speaks as the page in the web view does. */
export async function sayAsPage(...messages) {
  const view = await until(() => screen.UNSAFE_getByType('RNCWebView'))
  expect(view.props.newSource.html).toMatch(/^<!doctype html>/)
  for (const message of messages) view.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } })
}

/** The first message of this type that the app has posted to a web view. */
export const heardByPage = (type) =>
  until(() => {
    const posts = dispatchCommand.mock.calls.filter(([, command]) => command === 'postMessage')
    const message = posts.map(([, , [text]]) => JSON.parse(text)).find((posted) => posted.type === type)
    expect(message).toBeDefined()
    return message
  })
