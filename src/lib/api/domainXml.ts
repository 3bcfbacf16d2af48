import { XMLParser } from 'fast-xml-parser'
import * as z from '@/lib/zod'
import { fail } from '@/lib/failure'
import type { OsType, VmDetails, VmScreen } from '@/types/vm'
import { maybe, readable } from './lenient'

const REPEATED_TAGS = ['domain', 'graphics', 'arg']

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '$',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  removeNSPrefix: true,
  // No value that we read can hold an entity, and descriptions can hold enough of them to pass the parser's limit.
  processEntities: false,
  isArray: (tag) => REPEATED_TAGS.includes(tag),
})

const part = <Shape extends z.core.$ZodShape>(shape: Shape) => maybe(z.object(shape))
const word = z.optional(z.string())
const count = z.pipe(z.string().check(z.regex(/^[1-9]\d{0,11}$/)), z.transform(Number))

const domainSchema = z.object({
  /** Only a running domain has one. */
  $id: word,
  uuid: z.object({ text: z.string() }),
  vcpu: part({ text: count, $current: z.optional(count) }),
  // libvirt writes both in KiB, whatever unit they were defined in.
  memory: part({ text: count }),
  currentMemory: part({ text: count }),
  metadata: part({
    vmtemplate: part({ $os: word, $name: word, $icon: word }),
    libosinfo: part({ os: part({ $id: word }) }),
  }),
  commandline: part({ arg: z.array(z.object({ $value: word })) }),
  devices: part({ graphics: z.array(z.object({ $type: word, $port: word, $listen: word, $keymap: word })) }),
})
const dumpSchema = z.object({ domain: z.optional(readable(domainSchema)) })

type Domain = z.infer<typeof domainSchema>

const MACOS = /mac ?os|osx|macinabox|applesmc/i
const LINUX =
  /linux|\barch\b|centos|chromeos|coreos|debian|fedora|suse|redhat|scientific|slackware|steamos|ubuntu|vyos|elec\b|unraid/i

function osTypeOf({ metadata, commandline }: Domain): OsType {
  const template = metadata?.vmtemplate
  // Unraid has no macOS template, so such a guest is made from another one. It does not boot without Apple's SMC.
  const smc = commandline?.arg.find((arg) => arg.$value?.startsWith('isa-applesmc'))
  if (MACOS.test([template?.$os, template?.$name, template?.$icon, smc?.$value].join())) return 'macos'
  const os = template?.$os || template?.$icon || metadata?.libosinfo?.os?.$id || ''
  if (/windows|microsoft\.com/i.test(os)) return 'windows'
  return LINUX.test(os) ? 'linux' : 'other'
}

function detailsOf(domain: Domain): VmDetails {
  // As on Unraid's own VM page: what a running guest has now, and the most that a stopped one may have.
  const memoryKiB = ((domain.$id && domain.currentMemory) || domain.memory)?.text
  return {
    osType: osTypeOf(domain),
    vcpus: domain.vcpu?.$current ?? domain.vcpu?.text,
    memB: memoryKiB && memoryKiB * 1024,
  }
}

function screenOf({ $id, devices }: Domain): VmScreen {
  const graphics = (type: string) => devices?.graphics.find(({ $type }) => $type === type)
  const vnc = graphics('vnc')
  if (!vnc) return { kind: graphics('spice') ? 'spice' : 'none' }
  if (!$id) return { kind: 'notRunning' }
  const port = Number(vnc.$port)
  if (!Number.isInteger(port) || port < 1 || port > 65535) return { kind: 'noPort' }
  const listen = vnc.$listen || '127.0.0.1'
  const host = listen === '0.0.0.0' ? '127.0.0.1' : listen === '::' ? '::1' : listen
  const serverOnly = /^(127\.|::1$|localhost$)/.test(listen)
  return { kind: 'vnc', endpoint: { host, port }, serverOnly, keymap: vnc.$keymap }
}

/** Reads what any number of `virsh dumpxml` commands printed, one after another. */
export function parseDomains(xml: string): { id: string; details: VmDetails; screen: VmScreen }[] {
  try {
    const domains = dumpSchema.parse(parser.parse(xml)).domain ?? []
    return domains.map((domain) => ({ id: domain.uuid.text, details: detailsOf(domain), screen: screenOf(domain) }))
  } catch {
    fail({ kind: 'badReply' }, 'libvirt described its VMs in a way that Belfry cannot read.')
  }
}
