import { getSupportedBrowsers } from '@angular/build/private';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { NATIVE_LINK_PATHS } from '@core/utils/access/app-links';
import { LANGUAGES } from '@core/types/messages/languages';
import capacitor from '../capacitor.config';
import { copyNativeProjects, readPlist, readText, readXml } from '../test/support/native-projects';
import { temporaryFolder } from '../test/support/temporary';
import { drawNativeIcons } from './support/native-icons';
import { applyNativeSettings, readNativeSettings } from './support/native-settings';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PROJECT = 'ios/App/App.xcodeproj/project.pbxproj';

test('Android asks for four permissions, keeps its data out of backups, and claims the links of the app', () => {
  const { manifest } = readXml('.', MANIFEST);
  const asked = manifest['uses-permission'].filter(({ node }: any) => node !== 'remove');
  expect(asked.map(({ name }: any) => name.split('.').at(-1))).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'CAMERA',
  ]);
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = readXml('.', 'android/app/src/main/res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];
  expect(rules['device-transfer'].exclude).toContainEqual({ domain: 'sharedpref' });
  expect(manifest.application.activity['intent-filter'][1]).toMatchObject({
    autoVerify: 'true',
    data: [
      { scheme: 'https' },
      { host: expect.any(String) },
      ...NATIVE_LINK_PATHS.map((pathPrefix) => ({ pathPrefix })),
    ],
  });
});

test('iOS has its usage strings, push entitlement and privacy manifest, and the project uses them', () => {
  const sentence = expect.stringMatching(/\w{3}.*\.$/);
  expect(readPlist('.', 'ios/App/App/Info.plist')).toMatchObject({
    NSCameraUsageDescription: sentence,
    NSPhotoLibraryUsageDescription: sentence,
    NSPhotoLibraryAddUsageDescription: sentence,
    UIBackgroundModes: ['remote-notification'],
  });
  expect(readPlist('.', 'ios/App/App/App.entitlements')).toHaveProperty('aps-environment');
  expect(readPlist('.', 'ios/App/App/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
      },
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
        NSPrivacyAccessedAPITypeReasons: ['C617.1'],
      },
    ],
  });
  const project = readText('.', PROJECT);
  expect(project.match(/CODE_SIGN_ENTITLEMENTS = App\/App.entitlements;/g)).toHaveLength(2);
  expect(project).toMatch(/isa = PBXResourcesBuildPhase;[^)]*PrivacyInfo.xcprivacy in Resources/);
  const unknownIds = project
    .match(/\b[0-9A-F]{24}\b/g)!
    .filter((id) => !new RegExp(`\t${id}( /\\*.*\\*/)? = \\{`).test(project));
  expect(unknownIds).toEqual([]);
});

test('the projects and the update message ask for the versions that the bundle is built for', () => {
  const browsers = getSupportedBrowsers('app', console);
  const oldest = (name: string) =>
    Math.min(
      ...browsers
        .filter((browser) => browser.startsWith(`${name} `))
        .map((browser) => parseFloat(browser.slice(name.length))),
    );
  const targets = readText('.', PROJECT).match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g);
  expect(targets!.map(Number)).toEqual(Array(4).fill(oldest('ios_saf')));
  expect(capacitor.android?.minWebViewVersion).toBe(oldest('chrome'));
  expect(readText('.', 'app/src/index.html')).toMatch(
    new RegExp(`needs iOS ${oldest('ios_saf')} .*version ${oldest('chrome')} of Chrome`),
  );
});

test('native.json sets the link host, id, name, version and icons of both projects', async () => {
  const root = temporaryFolder();
  const appName = `R&D <Day> '27 $&`;
  const identity = {
    serverUrl: 'https://day.example.com/',
    appId: 'com.example.day',
    appName,
    version: '2.1',
    build: 7,
  };
  copyNativeProjects(root, {
    ...identity,
    logo: `${process.cwd()}/app/public/favicon.svg`,
    iconColor: '#ff8800',
  });
  applyNativeSettings(root, readNativeSettings(root));
  await drawNativeIcons(root, readNativeSettings(root));

  expect(readXml(root, MANIFEST).manifest.application.activity['intent-filter'][1].data[1]).toEqual({
    host: 'day.example.com',
  });
  expect(readXml(root, 'android/app/src/main/res/values/strings.xml').resources.string[0]['#text']).toBe(
    `R&D <Day> \\'27 $&`,
  );
  expect(readText(root, 'android/app/build.gradle')).toMatch(
    /applicationId "com.example.day"[^]*versionCode 7\s+versionName "2.1"/,
  );
  expect(readPlist(root, 'ios/App/App/App.entitlements')['com.apple.developer.associated-domains']).toEqual([
    'applinks:day.example.com',
  ]);
  expect(readPlist(root, 'ios/App/App/Info.plist').CFBundleDisplayName).toBe(appName);
  expect(readText(root, PROJECT).match(/PRODUCT_BUNDLE_IDENTIFIER = com.example.day;/g)).toHaveLength(2);
  const icon = sharp(`${root}/ios/App/App/Assets.xcassets/AppIcon.appiconset/AppIcon-512@2x.png`);
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  expect([...(await icon.raw().toBuffer()).subarray(0, 3)]).toEqual([0xff, 0x88, 0]);

  for (const serverUrl of [
    'http://day.example.com',
    'https://day.example.com/app',
    'https://day.example.com:8443',
  ]) {
    copyNativeProjects(root, { serverUrl });
    expect(() => readNativeSettings(root)).toThrow(/serverUrl/);
  }
});

test('both projects list every language, and iOS has each usage string in each', () => {
  const tags = Object.keys(LANGUAGES).map((language) => (language === 'zh' ? 'zh-Hans' : language));
  const { locale } = readXml('.', 'android/app/src/main/res/xml/locales_config.xml')['locale-config'];
  expect(locale.map(({ name }: any) => name)).toEqual(tags);
  expect(readXml('.', MANIFEST).manifest.application).toMatchObject({
    localeConfig: '@xml/locales_config',
    supportsRtl: 'true',
  });

  const project = readText('.', PROJECT);
  const regions = /knownRegions = \(([^)]*)/.exec(project)![1]!.match(/[\w-]+/g);
  expect(regions).toEqual(expect.arrayContaining(tags));
  const info = Object.entries(readPlist('.', 'ios/App/App/Info.plist'));
  const english = Object.fromEntries(info.filter(([key]) => key.endsWith('UsageDescription')));
  for (const tag of tags) {
    const path = `${tag}.lproj/InfoPlist.strings`;
    expect(project).toContain(path);
    const lines = readText('.', `ios/App/App/${path}`).matchAll(/^"(\w+)" = "([^"]+)";$/gm);
    const strings = Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
    expect(Object.keys(strings)).toEqual(Object.keys(english));
    for (const key in english) expect(strings[key] === english[key]).toBe(tag === 'en');
  }
});
