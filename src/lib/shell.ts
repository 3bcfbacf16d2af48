import type { ShellCommand } from '@/types/shell'
import { fail } from './failure'

type ShellValue = string | number | ShellCommand | readonly ShellValue[]

function quote(value: ShellValue): string {
  if (typeof value === 'object') return 'shellText' in value ? value.shellText : value.map(quote).join(' ')
  const text = String(value)
  if (text.includes('\0')) fail({ kind: 'refusal' }, 'A command cannot hold a NUL character.')
  return `'${text.replaceAll("'", "'\\''")}'`
}

/**
 * The one way to build a command: sh`docker stop ${name}`. Each value becomes exactly one word, an array one word
 * for each item, and a nested command stays as it is.
 */
export function sh(parts: TemplateStringsArray, ...values: ShellValue[]): ShellCommand {
  return { shellText: String.raw({ raw: parts }, ...values.map(quote)) }
}
