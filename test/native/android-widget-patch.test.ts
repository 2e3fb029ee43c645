import { readFileSync } from 'node:fs';

function readInstalledClass(className) {
  return readFileSync(
    `node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/${className}.java`,
    'utf8',
  );
}

test('checks the access token before it opens a widget image', () => {
  expect(readInstalledClass('RNWidgetImageProvider')).toMatch(
    /openFile\(.*getQueryParameter\("token"\).*MessageDigest\.isEqual.*ParcelFileDescriptor\.open/s,
  );
});

test('adds the access token to the image URI for the launcher', () => {
  expect(readInstalledClass('RNWidgetImageProvider')).toContain(
    '.appendQueryParameter("token", getAccessToken(context))',
  );
});

test('gives the intent of each clickable area its own URI', () => {
  expect(readInstalledClass('RNWidget')).toMatch(/intent\.setData\(.*clickableView\.getId\(\)/);
});
