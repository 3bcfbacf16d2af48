// QEMU finds the key that bears a character, by the VM's keymap, but presses no modifier for it: "@" sent alone
// arrives as "2". So the viewer has to know which characters need one.

/** Capitals A to Z always need Shift. Any other ASCII character that is not named has a key of its own. */
type Layout = [withShift: string, withAltGr?: string, ownKeys?: string, lacking?: string]

const US: Layout = ['!"#$%&()*+:<>?@^_{|}~']

/** By QEMU's name for the keymap. What a layout lacks is mostly on a dead key. */
const LAYOUTS = new Map(
  Object.entries<Layout>({
    bepo: ['!#%&*+0123456789<>?@|ç', '$`{}£§°€', 'àèé', '^'],
    cz: ['!"%\'(/0123456789:?_|', '#$&*<>@[]^`{}~°€', '§áéíúý'],
    da: ['!"#%&()*/:;=>?_§ÅÆØ', '$@[\\]{|}£€', 'åæø', '^`~'],
    de: ['!"$%&\'()*/:;=>?_`§°ÄÖÜ', '@[\\]{|}~€', 'ßäöü'],
    'de-ch': ['!"%&()*+/:;=>?_£°àçèé', '#@[\\]{|}€', '§äöü', '^`~'],
    'en-gb': ['!"$%&()*+:<>?@^_{|}~£', '€'],
    es: ['!"$%&()*/:;=>?_ÇÑ', '#@[\\]{|}~€', 'çñ', '^`'],
    fi: ['!"#%&()*/:;=>?_ÄÅÖ', '$@[\\]{|}£€', '§äåö', '^`~'],
    fo: ['!"#%&()*/:;=>?_§ÅÆÐØ', '$@[\\]{|}£€', 'åæðø', '^`~'],
    fr: ['%+./0123456789>?~£§°', '#@[\\]`{|}€', 'àçèéù'],
    'fr-be': ['%*+./0123456789>?_£°', '#@[\\]^{|}€', '§àçèéù', '`~'],
    'fr-ca': ['!"$%&\'()*+/:>?_|É', '@[\\]{}~£§°', 'é', '^`'],
    'fr-ch': ['!"%&()*+/:;=>?_£°äçöü', '#@[\\]{|}€', '§àèé', '^`~'],
    hr: ['!"#$%&()*/:;=>?_~', '@[\\]^{|}°€'],
    hu: ['!"%\'()+/:=?_§ÁÉÍÓÖÚÜ', '#$&*;<>@[\\]^`{|}~€', 'áéíóöúü'],
    is: ['!"#$%&()*/:;=>?_ÆÐÖÞ', '@[\\]^`{|}~€', 'æðöþ'],
    it: ['!"$%&()*/:;=>?^_|£§°çé', '#@[]`{}~€', 'àèìòù'],
    ja: ['!"#$%&\'()*+<=>?_`{|}~'],
    lt: ['"():<>?_{|}~', '0123456789=@€', '', '!#$%&*+^'],
    nl: ['!"#$%&\'():;=>?[_|§', '\\{}~£€', '°', '^`'],
    no: ['!"#%&()*/:;=>?_§ÅÆØ', '$@[]{}£€', 'åæø', '^`~'],
    pt: ['!"#$%&()*/:;=>?_|Ç', '@[]{}£§€', 'ç', '^`~'],
    'pt-br': ['!"#$%&()*+:<>?@_{|}Ç', '~£§°€', 'ç', '^`'],
    sl: ['!"#$%&()*/:;=>?_', '@[\\]^`{|}~§°€'],
    sv: ['!"#%&()*/:;=>?_`ÄÅÖ', '$@[\\]{|}£€', '§äåö', '^~'],
    tr: ["!%&'()+/:;=>?^_ÇÖÜé", '#$@[\\]`{|}~£§€', 'çöü'],
  }),
)

/** What must be held to type a character, or undefined if this keyboard cannot type it. */
export function modifiersFor(character: string, keymap = ''): ('shift' | 'altGr')[] | undefined {
  const [withShift, withAltGr, ownKeys, lacking] = LAYOUTS.get(keymap) ?? US
  if (/^[A-Z]$/.test(character) || withShift.includes(character)) return ['shift']
  if (withAltGr?.includes(character)) return ['altGr']
  if (ownKeys?.includes(character)) return []
  return /^[ -~]$/.test(character) && !lacking?.includes(character) ? [] : undefined
}
