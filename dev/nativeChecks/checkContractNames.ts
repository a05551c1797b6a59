import { compareSets } from './support/compare';
import {
  type Platform,
  PLATFORMS,
  PROJECT_ROOT,
  readNativeSources,
  readText,
} from './support/files';
import { type NativeContract, parseNativeContract } from './support/nativeContract';
import { findCaptures } from './support/patterns';
import { type Contract, readTypeScriptContract } from './support/typeScriptContract';

/** The types, and the single names, that a platform never reports. */
const OMISSIONS: Record<Platform, string[]> = {
  ios: [
    'ArCoreState',
    'ArCoreReason',
    'ArAvailability.installRequired',
    'ArAvailability.updateRequired',
    'ArAvailability.unknown',
    'ArFailureCause.installRequired',
    'ArFailureCause.updateRequired',
  ],
  android: [
    'ArKitState',
    'ArKitReason',
    'FrameReport.ambientLumens',
    'Classification.floor',
    'Classification.table',
    'Classification.seat',
    'Classification.ceiling',
  ],
};

function listQualifiedNames(contract: Contract, omissions: string[] = []): string[] {
  return Object.entries(contract.namesByType)
    .filter(([typeName]) => !omissions.includes(typeName))
    .flatMap(([typeName, names]) => names.map((name) => `${typeName}.${name}`))
    .filter((qualifiedName) => !omissions.includes(qualifiedName));
}

export function compareContracts(
  platform: Platform,
  actual: NativeContract,
  expected: Contract,
): string[] {
  const expectedNames = listQualifiedNames(expected, OMISSIONS[platform]);
  return [
    ...compareSets(`${platform} functions`, actual.functions, expected.functions),
    ...compareSets(`${platform} declared events`, actual.events, expected.events),
    ...compareSets(`${platform} sent events`, actual.sentEvents, expected.events),
    ...compareSets(`${platform} encoders`, listQualifiedNames(actual), expectedNames),
  ];
}

export function checkContractNames(): string[] {
  const expected = readTypeScriptContract();
  const entrySource = readText(PROJECT_ROOT, 'modules/ar-session/index.ts');
  const expectedModuleNames = findCaptures(entrySource, /MODULE_NAME = '(\w+)'/g);

  return PLATFORMS.flatMap((platform) => {
    const sources = readNativeSources(platform).map(({ text }) => text);
    const actual = parseNativeContract(sources.join('\n'));
    return [
      ...compareSets(`${platform} module name`, actual.moduleNames, expectedModuleNames),
      ...compareContracts(platform, actual, expected),
    ];
  });
}
