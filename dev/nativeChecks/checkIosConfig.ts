import { compareSets, compareSettings } from './support/compare';
import { readText } from './support/files';
import { findCaptures, findEntries } from './support/patterns';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMotionUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

const PLIST_ARRAYS = {
  // Listing `arkit` would prevent installation on a phone without it.
  UIRequiredDeviceCapabilities: ['arm64'],
  // The module reports upright portrait poses, and Expo's `portrait` also allows upside down.
  UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
};

const PLIST_STRINGS = {
  // An app built with Xcode 27 crashes at launch unless it adopts the scene lifecycle.
  UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
};

function checkUsageDescriptions(plist: string): string[] {
  const descriptions = findEntries(plist, /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]+)/g);
  const defaultTextProblems = Object.entries(descriptions)
    .filter(([, text]) => text.includes('$(PRODUCT_NAME)'))
    .map(([key]) => `Info.plist: ${key} has a config plugin's default text`);
  return [
    ...compareSets('Info.plist permissions', Object.keys(descriptions), USAGE_DESCRIPTION_KEYS),
    ...defaultTextProblems,
  ];
}

function checkArrays(plist: string): string[] {
  const arrays = findEntries(plist, /<key>(\w+)<\/key>\s*<array>(.*?)<\/array>/gs);
  return Object.entries(PLIST_ARRAYS).flatMap(([key, expected]) => {
    const actual = findCaptures(arrays[key] ?? '', /<string>([^<]*)/g);
    return compareSets(`Info.plist ${key}`, actual, expected);
  });
}

export function checkIosConfig(projectRoot: string): string[] {
  const plist = readText(projectRoot, 'ios/Paceout/Info.plist');
  const booleans = findEntries(plist, /<key>(\w+)<\/key>\s*<(true|false)\/>/g);
  const strings = findEntries(plist, /<key>(\w+)<\/key>\s*<string>([^<]*)/g);
  const propertiesText = readText(projectRoot, 'ios/Podfile.properties.json');
  const properties = JSON.parse(propertiesText) as Record<string, string>;

  return [
    ...checkUsageDescriptions(plist),
    ...checkArrays(plist),
    ...compareSettings('Info.plist', booleans, { RCTAsyncStorageExcludeFromBackup: 'false' }),
    ...compareSettings('Info.plist', strings, PLIST_STRINGS),
    ...compareSettings('Podfile.properties.json', properties, {
      'expo.camera.barcode-scanner-enabled': 'false',
    }),
  ];
}
