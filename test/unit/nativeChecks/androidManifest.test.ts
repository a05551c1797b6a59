import { mergeElements } from '@/dev/nativeChecks/support/androidManifest';

const CAMERA = '<uses-permission android:name="CAMERA" />';
const INTERNET = '<uses-permission\n  android:name="INTERNET"/>';
const REMOVE_INTERNET = '<uses-permission android:name="INTERNET" tools:node="remove" />';

function mergePermissions(...manifests: string[]) {
  return [...mergeElements(manifests, 'uses-permission').keys()];
}

test("includes a library's permission that the app does not declare", () => {
  expect(mergePermissions(INTERNET, CAMERA)).toEqual(['INTERNET', 'CAMERA']);
});

test('a removal applies to a manifest of lower priority', () => {
  expect(mergePermissions(INTERNET + CAMERA, REMOVE_INTERNET)).toEqual(['CAMERA']);
});

test('a removal does not apply to a manifest of higher priority', () => {
  expect(mergePermissions(REMOVE_INTERNET, INTERNET)).toEqual(['INTERNET']);
});

test('ignores a removal inside a comment', () => {
  expect(mergePermissions(INTERNET, `<!-- ${REMOVE_INTERNET} -->`)).toEqual(['INTERNET']);
});
