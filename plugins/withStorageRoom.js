const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** Android's AsyncStorage holds 6 MB unless told otherwise. Caches that filled it would stop a server being saved. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '512')
    return mod
  })
