import {existsSync, readFileSync} from 'node:fs';
import {FONTS} from '~theme/typography';
import {version} from '../app.json';

const readText = path => readFileSync(path, 'utf8');

const mainManifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/DropTally/Info.plist');
const xcodeProject = readText('ios/DropTally.xcodeproj/project.pbxproj');

const removalOf = permission =>
  `"android.permission.${permission}" tools:node="remove"`;

test('the Android release build has no INTERNET permission', () => {
  expect(mainManifest).not.toContain('permission.INTERNET');
  expect(readText('android/app/src/release/AndroidManifest.xml')).toContain(
    removalOf('INTERNET'),
  );
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'Android has no %s permission',
  permission => {
    expect(mainManifest).toContain(removalOf(permission));
  },
);

test('Android cloud backup is off', () => {
  const [cloudRules] = readText(
    'android/app/src/main/res/xml/data_extraction_rules.xml',
  ).match(/<cloud-backup>.*<\/cloud-backup>/s);

  expect(mainManifest).toContain('android:allowBackup="false"');
  expect(mainManifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(cloudRules.match(/(?<=<exclude domain=")\w+/g)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test('iOS declares the scene delegate that it implements', () => {
  expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(readText('ios/DropTally/AppDelegate.swift')).toContain(
    'class SceneDelegate',
  );
});

test('both platforms have the version that Settings shows', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});

describe.each(Object.values(FONTS))('%s', fontFamily => {
  test('is linked on Android', () => {
    expect(
      existsSync(`android/app/src/main/assets/fonts/${fontFamily}.ttf`),
    ).toBe(true);
  });

  test('is linked on iOS', () => {
    expect(existsSync(`assets/fonts/${fontFamily}.ttf`)).toBe(true);
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
    expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources */,`);
  });
});
