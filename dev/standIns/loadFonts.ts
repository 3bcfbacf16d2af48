import { FontDisplay, loadAsync } from 'expo-font'
import { attempt } from '@/lib/failure'
import { FONT } from '@/lib/theme'
import bold from '../../assets/fonts/Roboto-Bold.ttf'
import regular from '../../assets/fonts/Roboto-Regular.ttf'
import semibold from '../../assets/fonts/Roboto-SemiBold.ttf'
import mono from '../../assets/fonts/RobotoMono-Regular.ttf'

const FILES = { [FONT.regular]: regular, [FONT.semibold]: semibold, [FONT.bold]: bold, [FONT.mono]: mono }

/** A phone build has the fonts embedded. */
export function loadFonts(): void {
  for (const [family, uri] of Object.entries(FILES)) {
    void attempt(() => loadAsync(family, { uri, display: FontDisplay.SWAP }))
  }
}
