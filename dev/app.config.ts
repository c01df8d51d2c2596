import { resolve } from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** Takes the run-time fields of the root config, whose other fields hold root-relative paths. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(resolve(projectRoot, '..'), { skipPlugins: true });
  const { name, slug, version, scheme, userInterfaceStyle, extra } = exp;
  return { name, slug, version, scheme, userInterfaceStyle, extra };
}
