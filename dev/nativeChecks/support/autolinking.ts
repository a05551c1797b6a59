import { runExpoTool } from './expoCli';

interface AppleResolution {
  modules: { modules: { class: string }[] }[];
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

interface AndroidResolution {
  modules: { projects: AndroidProject[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function queryAutolinking<Output>(projectRoot: string, command: string, platform: string): Output {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoTool('expo-modules-autolinking', args, projectRoot)) as Output;
}

export function resolveAppleModules(projectRoot: string): AppleResolution {
  return queryAutolinking(projectRoot, 'resolve', 'apple');
}

export function resolveAndroidModules(projectRoot: string): AndroidResolution {
  return queryAutolinking(projectRoot, 'resolve', 'android');
}

/** Returns the Gradle project directories of Expo modules and React Native libraries. */
export function findAndroidLibraries(projectRoot: string): string[] {
  const { modules } = resolveAndroidModules(projectRoot);
  const config = queryAutolinking<ReactNativeConfig>(projectRoot, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(config.dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
