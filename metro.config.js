const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

/** Maps React Native to react-native-web for the browser preview. No app module is swapped. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  const webModuleName = WEB_MODULES[moduleName] ?? moduleName;
  return context.resolveRequest(webContext, webModuleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {platforms: ['ios', 'android', 'web'], resolveRequest},
  server: {
    // Loaded only by the development server, so that a release builds without dev/.
    enhanceMiddleware: middleware =>
      require('./dev/server/previewMiddleware').servePreviewPages(middleware),
  },
});
