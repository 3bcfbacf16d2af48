import { getStringAsync } from 'expo-clipboard'
import { attempt } from '@/lib/failure'
import { showToast } from '@/stores/toastStore'

/** Hands on the clipboard's text, or says why there is none. */
export async function pasteText(take: (text: string) => void): Promise<void> {
  const clipboard = await attempt(getStringAsync)
  if (!clipboard.ok) showToast('Belfry is not allowed to read the clipboard.', true)
  else if (clipboard.value) take(clipboard.value)
  else showToast('There is no text to paste.')
}
