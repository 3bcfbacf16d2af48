import fc from 'fast-check'
import { encode } from 'html-entities'
import { unwrap } from '@/lib/failure'
import { noticesIn, notify } from '../../../../dev/server/resources/notifications'
import { TEST_LOGIN } from '../../../../dev/testLogin'
import { memoryLink } from '../../../../test/support/memoryLink'
import { memoryServer } from '../../../../test/support/memoryServer'
import { archiveNotification, deleteNotification, unarchiveNotification } from './commands'
import { readNotificationCounts } from './counts'
import { readNotifications } from './list'
import { plainText } from './plainText'

describe.each(['4.25.3', '4.37.2'])('API %s', (apiVersion) => {
  let server, link
  const unread = async (limit = 50) => unwrap(await readNotifications(link, 'unread', 0, limit))
  const everyId = () => [...noticesIn(server, 'UNREAD'), ...noticesIn(server, 'ARCHIVE')].map(({ id }) => id)

  beforeEach(() => {
    ;({ server, api: link } = memoryServer({ apiVersion }))
  })

  test('a notice reads as plain text, and an alert is counted', async () => {
    notify(server, {
      importance: 'ALERT',
      subject: 'Disk 1 is at 61&#176;C',
      description: '<b>sdc</b><br />Check fans',
    })
    expect((await unread()).items[0]).toMatchObject({
      importance: 'alert',
      subject: 'Disk 1 is at 61°C',
      description: 'sdc\nCheck fans',
    })
    expect(unwrap(await readNotificationCounts(link))).toMatchObject({ unread: 4, unreadAlerts: 1 })
  })

  test('an unknown importance or a missing time spoils only itself', async () => {
    server.faults.rewrite = ({ data }) =>
      Object.assign(data.notifications.list[0], { importance: 'DIRE', timestamp: null })
    const { items } = await unread()
    expect(items).toHaveLength(3)
    expect(items[0]).toMatchObject({ importance: undefined, ts: undefined, subject: 'Notice [TOWER] - Version update' })
  })

  test('a page that is one unreadable file short is not the last', async () => {
    for (let count = 0; count < 20; count++) notify(server)
    server.faults.rewrite = ({ data }) => data.notifications.list.pop()
    expect((await unread(10)).hasMore).toBe(true)
  })

  test('an unarchived notice, which has no archived copy, is deleted without an error', async () => {
    const [notice] = (await unread()).items
    unwrap(await archiveNotification(link, notice))
    unwrap(await unarchiveNotification(link, notice))
    expect((await deleteNotification(link, notice)).ok).toBe(true)
    expect(everyId()).not.toContain(notice.id)
  })

  test('a delete that could not reach the archived copy is a failure', async () => {
    const [notice] = (await unread()).items
    server.faults.rewrite = () => (server.reachable = false)
    expect(await deleteNotification(link, notice)).toMatchObject({ failure: { kind: 'unreachable' } })
  })
})

test('from API 4.37.4, a read-only key is told which permission Delete needs', async () => {
  const { server } = memoryServer({ apiVersion: '4.37.4' })
  const refused = await deleteNotification(
    memoryLink(server, { key: TEST_LOGIN.viewerKey }),
    noticesIn(server, 'UNREAD')[0],
  )
  expect(refused.failure.message).toContain('NOTIFICATIONS: DELETE_ANY')
})

test('text that was escaped for a page comes back as it was', () => {
  const pieces = fc.oneof(fc.string(), fc.constantFrom('<br>', '<b>', '&amp;', '&#176;'))
  fc.assert(fc.property(fc.array(pieces), (parts) => plainText(encode(parts.join(''))) === parts.join('').trim()))
})

test.each(['image <none> removed', 'free < 5% & used > 1 TB', 'http://tower/?a=1&copy=2'])(
  '%s is left alone',
  (text) => {
    expect(plainText(text)).toBe(text)
  },
)
