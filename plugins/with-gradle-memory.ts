import type { ExpoConfig } from 'expo/config';
import { withGradleProperty } from './project-files';

/** Doubles the template's limits, which are sized for an app with few native libraries. */
export const withGradleMemory = (config: ExpoConfig): ExpoConfig =>
  withGradleProperty(config, 'org.gradle.jvmargs', '-Xmx4096m -XX:MaxMetaspaceSize=1024m');
