import { readFileSync } from 'node:fs';
import { apiUrl } from '../../app.json';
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

test('a release’s server address is https, with no slash at the end', () => {
  expect(apiUrl).toMatch(/^https:\/\/.+[^/]$/);
});
