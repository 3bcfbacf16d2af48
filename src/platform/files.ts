import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { Files } from '@/types/settingsServices'

const sharedFolder = () => new Directory(Paths.cache, 'shared')

export const files: Files = {
  async pick(maxBytes) {
    // Any type: mail and messaging apps often pass a JSON file on as plain text or as bytes.
    const [asset] = (await getDocumentAsync()).assets ?? []
    if (!asset) return 'cancelled'
    const copy = new File(asset.uri)
    try {
      return copy.size > maxBytes ? 'tooLarge' : await copy.bytes()
    } finally {
      copy.delete()
    }
  },

  // The file stays until the next export, because on Android the other app may read it after the chooser has closed.
  async share(name, text) {
    await files.clear()
    const file = new File(sharedFolder(), name)
    file.create({ intermediates: true })
    file.write(text)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  async clear() {
    const folder = sharedFolder()
    if (folder.exists) folder.delete()
  },
}
