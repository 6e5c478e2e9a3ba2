import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { RESOURCES, withFiles } from './project-files';

const LOOPBACK = '127.0.0.1';

/** Allows plain HTTP to the app's own loopback server, and in development to Metro too. */
export function withLoopbackCleartext(
  config: ExpoConfig,
  { alsoMetro }: { alsoMetro: boolean },
): ExpoConfig {
  config = withFiles(config, 'android', () => ({
    [`${RESOURCES}/xml/network_security.xml`]: `<network-security-config>
  <base-config cleartextTrafficPermitted="${String(alsoMetro)}" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${LOOPBACK}</domain>
  </domain-config>
</network-security-config>`,
  }));
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security';
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsLocalNetworking: alsoMetro,
      NSExceptionDomains: { [LOOPBACK]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return mod;
  });
}
