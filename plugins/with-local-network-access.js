const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
} = require('expo/config-plugins');

const privateNetworks = require('../src/helpers/private-networks.json');

const USAGE_DESCRIPTION =
  'Culmina connects to your own server on the local network.';

const withIosExceptions = (config) =>
  withInfoPlist(config, (iosConfig) => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true };
    iosConfig.modResults.NSLocalNetworkUsageDescription = USAGE_DESCRIPTION;
    iosConfig.modResults.NSAppTransportSecurity = {
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries([
        ...privateNetworks.addressRanges.map((range) => [range, exception]),
        ...privateNetworks.domains.map((domain) => [
          domain,
          { ...exception, NSIncludesSubdomains: true },
        ]),
      ]),
    };
    return iosConfig;
  });

// Android cannot limit cleartext to address ranges; serverUrlSchema enforces them.
const withAndroidCleartext = (config) =>
  withAndroidManifest(config, (androidConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      androidConfig.modResults,
    );
    application.$['android:usesCleartextTraffic'] = 'true';
    return androidConfig;
  });

/** Allows plain HTTP to a self-hosted server on a private network. */
const withLocalNetworkAccess = (config) =>
  withAndroidCleartext(withIosExceptions(config));

module.exports = withLocalNetworkAccess;
