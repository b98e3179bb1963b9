import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { version } from '../../package.json';
import { fonts } from '../../src/styles/fonts';

const read = path => readFileSync(path, 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/Andante/Info.plist');
const xcodeProject = read('ios/Andante.xcodeproj/project.pbxproj');

test.each([
  'CAMERA',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'WAKE_LOCK',
  'POST_NOTIFICATIONS',
])('Android declares %s', permission => {
  expect(manifest).toContain(`"android.permission.${permission}"`);
});

test.each(['Camera', 'Microphone', 'PhotoLibrary'])(
  'iOS says why it wants the %s',
  capability => {
    expect(infoPlist).toMatch(
      new RegExp(`NS${capability}UsageDescription</key>\\s*<string>Andante`),
    );
  },
);

test('iOS never asks for the location', () => {
  expect(infoPlist).not.toContain('NSLocation');
});

test.each(Object.values(fonts))('iOS bundles and registers %s', font => {
  expect([xcodeProject, infoPlist]).toEqual([
    expect.stringContaining(`${font}.ttf in Resources`),
    expect.stringContaining(`${font}.ttf`),
  ]);
});

test('iOS has the version of package.json', () => {
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});

test('every native library links on both platforms', () => {
  const { dependencies } = JSON.parse(
    execFileSync('npx', ['react-native', 'config']),
  );
  const onBoth = Object.keys(dependencies).filter(
    name =>
      dependencies[name].platforms.ios && dependencies[name].platforms.android,
  );

  expect(onBoth).toEqual(
    expect.arrayContaining([
      'react-native-webrtc',
      ...Object.keys(dependencies),
    ]),
  );
});
