import fc from 'fast-check'
import { FailureError } from '@/lib/failure'
import { parseDomains } from './domainXml'

const domain = (body, id = " id='3'") => `<domain type='kvm'${id}><uuid>0123</uuid>${body}</domain>\n\n`
const read = (...parts) => parseDomains(domain(...parts))[0]
const template = (attributes) => `<metadata><vmtemplate xmlns="http://unraid" ${attributes}/></metadata>`
const graphics = (...each) => `<devices>${each.map((attributes) => `<graphics ${attributes}/>`).join('')}</devices>`

const FIGURES = `<memory unit='KiB'>8388608</memory><currentMemory unit='KiB'>4194304</currentMemory>
  <vcpu placement='static' current='2'>4</vcpu><vcpus><vcpu id='0'/><vcpu id='1'/></vcpus>`

test('a running guest shows the memory that it has, and a stopped one the most that it may have', () => {
  expect(read(FIGURES)).toMatchObject({ id: '0123', details: { vcpus: 2, memB: 4 * 1024 ** 3 } })
  expect(read(FIGURES, '').details.memB).toBe(8 * 1024 ** 3)
})

test('an odd figure or domain spoils only itself', () => {
  const dump = `<domain/>${domain('<vcpu>many</vcpu><memory>1024</memory>')}${domain('<vcpu>1</vcpu><memory>0</memory>')}`
  expect(parseDomains(dump).map(({ details }) => details)).toEqual([
    { osType: 'other', memB: 1024 ** 2 },
    { osType: 'other', vcpus: 1 },
  ])
  expect(parseDomains('')).toEqual([])
})

test('a description is only text', () => {
  const description = `<description>${'&lt;vcpu&gt;64&lt;/vcpu&gt;'.repeat(2000)}</description>`
  expect(read(`${description}<vcpu>1</vcpu>`).details.vcpus).toBe(1)
})

test.each([
  [template('os="windowstpm" icon="windows11.png"'), 'windows'],
  [template('os="arch"'), 'linux'],
  [template('os="ubuntu" icon="windows.png"'), 'linux'],
  [template('os="freebsd"'), 'other'],
  [template('os="osx" name="Windows 10"'), 'macos'],
  [`${template('os="linux"')}<qemu:commandline><qemu:arg value='isa-applesmc'/></qemu:commandline>`, 'macos'],
  ['<metadata><l:libosinfo><l:os id="http://microsoft.com/win/10"/></l:libosinfo></metadata>', 'windows'],
  ['<name>Windows</name>', 'other'],
])('%s is %s', (body, osType) => expect(read(body).details.osType).toBe(osType))

test.each([
  [
    ["type='egl-headless'", "type='vnc' port='5901' listen='0.0.0.0'"],
    { endpoint: { host: '127.0.0.1', port: 5901 }, serverOnly: false },
  ],
  [["type='vnc' port='5900' listen='127.0.0.1' keymap='de'"], { serverOnly: true, keymap: 'de' }],
  [["type='vnc' socket='/run/vnc'"], { kind: 'noPort' }],
  [["type='spice' port='5900'"], { kind: 'spice' }],
  [[], { kind: 'none' }],
])('the screen of %j', (each, screen) => expect(read(graphics(...each)).screen).toMatchObject(screen))

test("a stopped VM's fixed port is not used: another VM may have it", () => {
  expect(read(graphics("type='vnc' port='5900'"), '').screen).toEqual({ kind: 'notRunning' })
})

test('a password in the XML goes no further', () => {
  expect(JSON.stringify(read(graphics("type='vnc' port='5900' passwd='hunter2'")))).not.toContain('hunter2')
})

test('damaged XML gives sound figures or a clear failure', () => {
  const whole = domain(FIGURES + template('os="linux"') + graphics("type='vnc' port='5900'"))
  const place = fc.nat(whole.length)
  fc.assert(
    fc.property(place, fc.nat(20), fc.string(), (from, length, noise) => {
      try {
        const domains = parseDomains(whole.slice(0, from) + noise + whole.slice(from + length))
        return domains.every(({ details: { vcpus = 1, memB = 1 } }) => vcpus >= 1 && memB >= 1)
      } catch (error) {
        return error instanceof FailureError && error.failure.kind === 'badReply'
      }
    }),
  )
})
