import '@/platform/installCrypto'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import createApp from '@/App'
import { haptic } from '@/platform/haptic'
import { netServices } from '@/platform/netServices'
import PageHost from '@/platform/PageHost'
import { moveReaderTo } from '@/platform/screenReader'
import { secureStore } from '@/platform/secureStore'
import { settingsServices } from '@/platform/settingsServices'

registerRootComponent(
  createApp({
    plainStore: AsyncStorage,
    secureStore,
    PageHost,
    haptic,
    moveReaderTo,
    ...netServices,
    ...settingsServices,
  }),
)
