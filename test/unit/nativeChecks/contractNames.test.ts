import { compareContracts } from '@/dev/nativeChecks/checkContractNames';
import { PLATFORMS, readNativeSources } from '@/dev/nativeChecks/support/files';
import { parseNativeContract } from '@/dev/nativeChecks/support/nativeContract';
import { readTypeScriptContract } from '@/dev/nativeChecks/support/typeScriptContract';

const contract = readTypeScriptContract();

describe('the TypeScript contract', () => {
  test('includes inherited fields', () => {
    expect([...contract.namesByType.PlaneHit].sort()).toEqual(['isExtended', 'x', 'y', 'z']);
  });

  test('names an inline union after its field', () => {
    expect(contract.namesByType.Classification).toContain('floor');
  });
});

describe.each(PLATFORMS)('comparison with the %s sources', (platform) => {
  const source = readNativeSources(platform)
    .map(({ text }) => text)
    .join('\n');

  function compareAfterReplacing(original: string | RegExp, replacement: string) {
    const modified = parseNativeContract(source.replace(original, replacement));
    return compareContracts(platform, modified, contract);
  }

  test('reports a renamed function', () => {
    expect(compareAfterReplacing('"getPlanes"', '"listPlanes"')).toEqual([
      `${platform} functions: missing "getPlanes()"`,
      `${platform} functions: unexpected "listPlanes()"`,
    ]);
  });

  test('reports swapped parameters', () => {
    expect(compareAfterReplacing(/x: (Double|Float), y:/, 'y: $1, x:')).toContain(
      `${platform} functions: unexpected "hitTestPlane(y, x)"`,
    );
  });

  test('reports an undeclared event', () => {
    expect(compareAfterReplacing('Events("onFrame", ', 'Events(')).toEqual([
      `${platform} declared events: missing "onFrame"`,
    ]);
  });

  test('reports an event that is sent only in a comment', () => {
    expect(compareAfterReplacing('sendEvent("onFailure"', '// $&')).toEqual([
      `${platform} sent events: missing "onFailure"`,
    ]);
  });

  test('reports a missing field although other payloads have its name', () => {
    expect(compareAfterReplacing(/"z"(:| to) center/, '"y"$1 center')).toEqual([
      `${platform} encoders: missing "PlaneReport.z"`,
    ]);
  });

  test('reports a misspelled enum value', () => {
    expect(compareAfterReplacing('"cameraDenied"', '"camera-denied"')).toEqual([
      `${platform} encoders: missing "ArFailureCause.cameraDenied"`,
      `${platform} encoders: unexpected "ArFailureCause.camera-denied"`,
    ]);
  });
});
