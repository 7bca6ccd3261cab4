const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** In a right-to-left locale, Android would mirror the labels of a chart but not its curves. */
const withLeftToRightLayout = (config) =>
  withAndroidManifest(config, (androidConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      androidConfig.modResults,
    );
    application.$['android:supportsRtl'] = 'false';
    return androidConfig;
  });

module.exports = withLeftToRightLayout;
