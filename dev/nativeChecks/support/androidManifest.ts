import { findCaptures, findEntries } from './patterns';

export type Attributes = Record<string, string>;

export function findElements(manifest: string, tagName: string): Attributes[] {
  const withoutComments = manifest.replace(/<!--.*?-->/gs, '');
  return findCaptures(withoutComments, new RegExp(`<${tagName}\\s([^>]*)>`, 'g')).map(
    (attributes) => findEntries(attributes, /([\w:]+)\s*=\s*["']([^"']*)["']/g),
  );
}

/**
 * Approximates Gradle's manifest merger: for each `android:name`, the manifest with the highest
 * priority decides. `manifests` is in ascending priority.
 */
export function mergeElements(manifests: string[], tagName: string): Map<string, Attributes> {
  const elementsByName = new Map<string, Attributes>();
  for (const element of manifests.flatMap((manifest) => findElements(manifest, tagName))) {
    const name = element['android:name'];
    if (element['tools:node'] === 'remove') elementsByName.delete(name);
    else elementsByName.set(name, element);
  }
  return elementsByName;
}
