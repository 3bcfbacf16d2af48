// All that Belfry may ask of a phone, each with the reason.

export const ANDROID_PERMISSIONS = {
  'android.permission.INTERNET': "Reaches the owner's server and cloud",
  'android.permission.ACCESS_NETWORK_STATE': 'Notices going offline',
  'android.permission.ACCESS_WIFI_STATE': 'Tells the home network from others before plain HTTP carries a key',
  'android.permission.VIBRATE': 'Haptic feedback',
  'android.permission.USE_BIOMETRIC': 'The app lock',
  'android.permission.USE_FINGERPRINT': 'The app lock, before Android 9',
  'android.permission.DETECT_SCREEN_CAPTURE':
    'expo-screen-capture, which hides Belfry in the task switcher, cannot start without it from Android 14',
}

export const IOS_PROMPTS = {
  NSLocalNetworkUsageDescription: 'Reaches a server at home',
  NSFaceIDUsageDescription: 'The app lock',
}

const SIGNED_IN_CHECK = 'Only an app with iCloud Documents can tell whether the owner is signed in'

export const IOS_ENTITLEMENTS = {
  'com.apple.developer.ubiquity-kvstore-identifier': 'Sync',
  'com.apple.developer.icloud-services': SIGNED_IN_CHECK,
  'com.apple.developer.icloud-container-identifiers': SIGNED_IN_CHECK,
  'com.apple.developer.ubiquity-container-identifiers': SIGNED_IN_CHECK,
}
