import './standIns/installBuffer'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import createApp from '@/App'
import { netServices } from './standIns/netServices'
import PageHost from './standIns/PageHost'
import { secureStore } from './standIns/secureStore'
import { settingsServices } from './standIns/settingsServices'

const haptic = () => undefined
const moveReaderTo = () => undefined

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
