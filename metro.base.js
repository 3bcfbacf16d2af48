const { getDefaultConfig } = require('expo/metro-config')

/** The Metro settings that the phone entry and the dev entry share. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  config.transformer.babelTransformerPath = require.resolve('./metro.transformer')
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg')
  config.resolver.sourceExts.push('svg')
  return config
}
