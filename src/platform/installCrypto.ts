import { install } from 'react-native-quick-crypto'

// Hermes has neither `crypto` nor `Buffer`. This sets both, so the entry point imports it first.
install()
