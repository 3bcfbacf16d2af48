import { TEST_LOGIN } from '../../../dev/testLogin'
import { memoryLink } from '../../../test/support/memoryLink'
import { memoryServer } from '../../../test/support/memoryServer'
import { readServerFacts } from './serverFacts'

async function factsWith(apiVersion, permissions) {
  const { server } = memoryServer({ apiVersion })
  const key = permissions ? server.addKey(permissions) : TEST_LOGIN.adminKey
  return (await readServerFacts(memoryLink(server, { key }))).value
}

test('the oldest supported server tells its version, name and SSH settings', async () => {
  expect(await factsWith('4.25.3')).toEqual({
    apiVersion: '4.25.3',
    osVersion: '7.2.0',
    name: 'Tower',
    ssh: { enabled: true, port: 22 },
    missingPermissions: [],
  })
})

test('what a key may not read is unknown, and spoils nothing else', async () => {
  expect(await factsWith('4.37.2', ['INFO: READ_ANY'])).toEqual({
    apiVersion: '4.37.2',
    osVersion: '7.3.2',
    name: 'Tower',
    ssh: {},
  })
})

test('a permission is missed only by the versions that ask for it', async () => {
  const missing = async (version) => (await factsWith(version, ['INFO: READ_ANY', 'ME: READ_ANY'])).missingPermissions
  const [before, since] = [await missing('4.37.3'), await missing('4.37.4')]
  expect(before).not.toContain('INFO: READ_ANY')
  expect(since.filter((permission) => !before.includes(permission))).toEqual([
    'CONFIG: READ_ANY',
    'NOTIFICATIONS: UPDATE_ANY',
    'NOTIFICATIONS: DELETE_ANY',
  ])
})
