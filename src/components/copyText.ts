import { setStringAsync } from 'expo-clipboard'
import { attempt } from '@/lib/failure'
import { services } from '@/lib/services'
import { showToast } from '@/stores/toastStore'

/** Puts text on the clipboard, and says whether it got there. */
export async function copyText(text: string, notice = 'Copied'): Promise<void> {
  const result = await attempt(() => setStringAsync(text))
  const copied = result.ok && result.value
  services().haptic(copied ? 'success' : 'failure')
  showToast(copied ? notice : 'The clipboard did not take the text.', !copied)
}
