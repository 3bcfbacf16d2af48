import './standIns/installBuffer'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import createApp from '@/App'
import { loadFonts } from './standIns/loadFonts'
import { netServices } from './standIns/netServices'
import PageHost from './standIns/PageHost'
import { secureStore } from './standIns/secureStore'
import { settingsServices } from './standIns/settingsServices'

const haptic = () => undefined
const moveReaderTo = () => undefined

loadFonts()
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
