import type { CommandOutput } from '@/types/shell'
import type { Program } from '../../resource'
import type { Unraid } from '../../unraid'
import { isServiceOn } from './api'
import { cutPower, NOT_RUNNING, pressPowerButton, vncPortOf, type Guest } from './guest'

const say = (text: string): CommandOutput => ({ stdout: `${text}\n\n`, stderr: '', exitCode: 0 })
const refuse = (...lines: string[]): CommandOutput => ({
  stdout: '\n',
  stderr: lines.map((line) => `error: ${line}\n`).join(''),
  exitCode: 1,
})
const escaped = (text: string) => text.replace(/[<>&'"]/g, (mark) => `&#${mark.charCodeAt(0)};`)

async function xmlOf(server: Unraid, guest: Guest, withSecrets: boolean): Promise<string> {
  const isActive = guest.state !== 'SHUTOFF'
  const { password } = guest.screen
  const secret = withSecrets && password ? ` passwd='${escaped(password)}'` : ''
  const port = isActive && guest.graphics !== 'gpu' ? await vncPortOf(server, guest) : -1
  const device =
    guest.graphics === 'gpu'
      ? "<hostdev mode='subsystem' type='pci' managed='yes'/>"
      : `<graphics type='${guest.graphics}' port='${port}' autoport='yes' listen='0.0.0.0'${secret}>
      <listen type='address' address='0.0.0.0'/>
    </graphics>`
  return `<domain type='kvm'${isActive ? ` id='${server.state.vms.guests.indexOf(guest) + 1}'` : ''}>
  <name>${escaped(guest.name)}</name>
  <uuid>${guest.id}</uuid>
  <metadata>
    <vmtemplate xmlns="http://unraid" name="Custom" icon="default.png" os="${guest.os}"/>
  </metadata>
  <memory unit='KiB'>${guest.memoryMiB * 1024}</memory>
  <currentMemory unit='KiB'>${guest.memoryMiB * 1024}</currentMemory>
  <vcpu placement='static'>${guest.vcpus}</vcpu>
  <devices>
    <input type='tablet' bus='usb'/>
    ${device}
  </devices>
</domain>`
}

function list(guests: Guest[], flags: string[]): CommandOutput {
  const shown = guests.filter((guest) => flags.includes('--all') || guest.state !== 'SHUTOFF')
  if (flags.includes('--uuid')) return say(shown.map((guest) => guest.id).join('\n'))
  const row = (id: string, name: string, state: string) => ` ${id.padEnd(4)} ${name.padEnd(20)} ${state}`
  const rows = shown.map((guest) =>
    guest.state === 'SHUTOFF'
      ? row('-', guest.name, 'shut off')
      : row(`${guests.indexOf(guest) + 1}`, guest.name, guest.state.toLowerCase()),
  )
  return say([row('Id', 'Name', 'State'), '-'.repeat(37), ...rows].join('\n'))
}

async function runCommand(server: Unraid, [command, ...words]: string[]): Promise<CommandOutput> {
  const { guests } = server.state.vms
  if (command === 'list') return list(guests, words)
  const target = words.find((word) => !word.startsWith('--'))
  const guest = guests.find(({ id, name }) => id === target || name === target)
  if (target && !guest) return refuse(`failed to get domain '${target}'`)
  if (guest && command === 'dumpxml') return say(await xmlOf(server, guest, words.includes('--security-info')))
  if (guest && command === 'shutdown') {
    if (guest.state !== 'RUNNING') return refuse(`Failed to shutdown domain '${target}'`, NOT_RUNNING)
    pressPowerButton(server, guest)
    return say(`Domain '${target}' is being shutdown`)
  }
  if (guest && command === 'destroy') {
    if (guest.state === 'SHUTOFF') return refuse(`Failed to destroy domain '${target}'`, NOT_RUNNING)
    cutPower(server, guest)
    return say(`Domain '${target}' destroyed`)
  }
  if (guest && command === 'dompmwakeup') {
    if (guest.state !== 'PMSUSPENDED') return refuse(`Domain '${guest.name}' could not be woken up`)
    guest.state = 'RUNNING'
    return say(`Domain '${guest.name}' successfully woken up`)
  }
  return refuse(`unknown command: '${command}'`)
}

export const virsh =
  (server: Unraid): Program =>
  async ({ args }) => {
    if (!isServiceOn(server)) {
      const socket = "Failed to connect socket to '/var/run/libvirt/libvirt-sock': No such file or directory"
      return refuse('failed to connect to the hypervisor', socket)
    }
    // A lone argument may hold several commands. The last one gives the exit code.
    const commands = args.length === 1 ? args.flatMap((script) => script.split(';')).filter((line) => line.trim()) : []
    const all = { stdout: '', stderr: '', exitCode: 0 }
    for (const words of args.length > 1 ? [args] : commands.map((line) => line.trim().split(/\s+/))) {
      const { stdout, stderr, exitCode } = await runCommand(server, words)
      Object.assign(all, { stdout: all.stdout + stdout, stderr: all.stderr + stderr, exitCode })
    }
    return all
  }
