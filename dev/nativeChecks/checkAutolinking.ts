import { resolveAndroidModules, resolveAppleModules } from './support/autolinking';
import { compareSets } from './support/compare';
import { type Platform, readNativeSources } from './support/files';
import { findCaptures } from './support/patterns';

/** Returns the name of the class that extends `Module`, qualified by its package in Kotlin. */
function findModuleClass(platform: Platform): string {
  for (const { text } of readNativeSources(platform)) {
    const [className] = findCaptures(text, /class (\w+) ?: Module\b/g);
    if (className) return [...findCaptures(text, /^package (\S+)/gm), className].join('.');
  }
  throw new Error(`No ${platform} class extends Module`);
}

function checkModuleIsLinked(platform: Platform, linkedClasses: string[]): string[] {
  const moduleClass = findModuleClass(platform);
  if (linkedClasses.includes(moduleClass)) return [];
  return [`${platform} autolinking: missing "${moduleClass}"`];
}

export function checkAutolinking(projectRoot: string): string[] {
  const swiftClasses = resolveAppleModules(projectRoot)
    .modules.flatMap(({ modules }) => modules)
    .map((module) => module.class);
  const android = resolveAndroidModules(projectRoot);
  const kotlinClasses = android.modules
    .flatMap(({ projects }) => projects)
    .flatMap(({ modules }) => modules)
    .map(({ classifier }) => classifier);
  const sourceBuilds = android.configuration?.buildFromSource ?? [];

  return [
    ...checkModuleIsLinked('ios', swiftClasses),
    ...checkModuleIsLinked('android', kotlinClasses),
    // The prebuilt expo-camera depends on the barcode scanner whatever the Gradle property says.
    ...compareSets('android buildFromSource', sourceBuilds, ['expo-camera']),
  ];
}
