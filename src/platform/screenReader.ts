import { AccessibilityInfo, type HostInstance } from 'react-native'

export const moveReaderTo = (element: HostInstance): void => AccessibilityInfo.sendAccessibilityEvent(element, 'focus')
