import { execFileSync } from 'node:child_process'
import { chownSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort, isListening, requireProgram, startProgram } from './programs'

const NOBODY = 65534

// The whole guest: it copies what its keyboard types to the serial port, sleeps on Ctrl-Z, and obeys the power button.
const BOOT_CODE = [
  'ba0206 b80001 ef', //             enable the ACPI power button
  'b03e baf803 ee', //               write ">" to COM1
  'fb f4', //                  idle: wait for an interrupt
  'ba0006 ed f6c401', //             was the button pressed?
  'b80020 7515', //                  then go to sleep, in the state "off"
  'b401 cd16 74ec', //               with no key waiting, go to idle
  'b400 cd16 baf803 ee', //          copy the key's character to COM1
  '3c1a b80024 75dd', //             unless it is Ctrl-Z, go to idle
  'ba0406 ef ebd7', //        sleep: enter the state
]

/** A private libvirt on loopback, running one QEMU guest whose VNC has a password. */
export async function startLibvirt({ keymap } = {}) {
  const [daemon] = ['libvirtd', 'virsh', 'qemu-system-x86_64'].map(requireProgram)
  const folder = mkdtempSync(join(tmpdir(), 'belfry-vm-'))
  const path = (name) => join(folder, name)
  const [name, password] = ["Tom's PC", 'secret12']

  const disk = Buffer.alloc(1024 * 1024)
  disk.write(BOOT_CODE.join('').replaceAll(' ', ''), 'hex')
  disk.write('55aa', 510, 'hex')
  writeFileSync(path('disk'), disk)
  mkdirSync(path('libvirt'))
  writeFileSync(path('libvirt/qemu.conf'), 'stdio_handler = "file"\n')
  writeFileSync(
    path('guest.xml'),
    `<domain type='qemu' xmlns:qemu='http://libvirt.org/schemas/domain/qemu/1.0'>
      <name>${name}</name>
      <metadata><vmtemplate xmlns='http://unraid' name='Windows 11' icon='windows11.png' os='windowstpm'/></metadata>
      <memory unit='MiB'>96</memory><vcpu>2</vcpu>
      <os><type arch='x86_64' machine='pc'>hvm</type></os><features><acpi/></features>
      <devices>
        <disk type='file'><source file='${path('disk')}'/><target dev='hda'/></disk>
        <serial type='file'><source path='${path('serial')}'/></serial>
        <graphics type='vnc' port='${await freePort()}' listen='127.0.0.1' passwd='${password}'
          ${keymap ? `keymap='${keymap}'` : ''}/>
        <video><model type='vga'/></video>
      </devices>
      <qemu:commandline>
        <!-- A tablet that needs no driver, so that QEMU traces absolute positions. -->
        <qemu:arg value='-chardev'/><qemu:arg value='wctablet,id=tablet'/>
        <qemu:arg value='-trace'/><qemu:arg value='input_event_*'/>
      </qemu:commandline>
    </domain>`,
  )
  writeFileSync(
    path('spare.xml'),
    `<domain type='qemu'><name>spare</name><memory unit='GiB'>3</memory><vcpu>1</vcpu>
      <os><type arch='x86_64'>hvm</type></os></domain>`,
  )

  // Under root, libvirtd would be the machine's own, with its files in /etc and /run.
  const owner = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined
  if (owner) for (const file of ['', ...readdirSync(folder, { recursive: true })]) chownSync(path(file), NOBODY, NOBODY)
  const socket = path('libvirt/libvirt-sock')
  const uri = `qemu+unix:///session?socket=${socket}`
  const homes = ['HOME', 'XDG_RUNTIME_DIR', 'XDG_CONFIG_HOME', 'XDG_CACHE_HOME'].map((variable) => [variable, folder])
  const env = { PATH: process.env.PATH, ...Object.fromEntries(homes) }
  const { stop } = await startProgram(daemon, [], { ...owner, env, cwd: folder, ready: () => isListening(socket) })
  const virsh = (...args) => execFileSync('virsh', ['-c', uri, ...args], { encoding: 'utf8' }).trim()

  return {
    uri,
    name,
    password,
    virsh,
    boot() {
      virsh(`define ${path('spare.xml')}; define ${path('guest.xml')}`)
      virsh('start', name)
    },
    /** What the guest's own keyboard driver made of the keys. */
    typed: () => readFileSync(path('serial'), 'latin1'),
    trace: () => readFileSync(path(`libvirt/qemu/log/${name}.log`), 'utf8'),
    async stop() {
      // QEMU would outlive the daemon.
      for (const id of virsh('list', '--uuid').split('\n').filter(Boolean)) virsh('destroy', id)
      await stop()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
