export type IniSection = Partial<Record<string, string>>

/** The sections of one of Unraid's state or settings files, in order. Keys before the first are under "". */
export function parseIni(text: string): Map<string, IniSection> {
  const sections = new Map<string, IniSection>()
  let name = ''
  for (const line of text.split('\n').map((raw) => raw.trim())) {
    const heading = /^\["?([^"]+)"?\]$/.exec(line)?.[1]
    const [, key, value] = /^(\w+)="?(.*?)"?$/.exec(line) ?? []
    if (heading) sections.set((name = heading), {})
    else if (key) sections.set(name, Object.assign(sections.get(name) ?? {}, { [key]: value }))
  }
  return sections
}

/** Unraid writes "", "*" or "-" for a figure that it does not have. */
export const figureIn = (text: string | undefined): number | undefined =>
  text && /^\d{1,20}(\.\d+)?$/.test(text) ? Number(text) : undefined
