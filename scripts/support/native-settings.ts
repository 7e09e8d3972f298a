import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { escapeText } from 'entities';
import * as z from 'zod';

const isOrigin = (url: string): boolean => /^https:\/\/[a-z0-9.-]+$/.test(url);

const schema = z.strictObject({
  serverUrl: z
    .string()
    .overwrite((url) => url.replace(/\/$/, ''))
    .refine(isOrigin, 'Use the PUBLIC_URL of the server: https, with no port or path.'),
  // The form that both stores accept: Android allows no hyphens, and iOS no underscores.
  appId: z.string().regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'Use an id such as org.example.forum.'),
  appName: z.string().regex(/^[^\p{Cc}]{1,30}$/u, 'Use 1 to 30 characters.'),
  version: z.string().regex(/^\d+(\.\d+){0,2}$/, 'Use a version such as 1.0.0.'),
  build: z.int().positive(),
  logo: z.string().nullable(),
  iconColor: z.string().regex(/^#[0-9a-f]{6}$/i, 'Give a colour as #rrggbb.'),
});
export type NativeSettings = z.infer<typeof schema>;

export function readNativeSettings(root: string): NativeSettings {
  const result = schema.safeParse(JSON.parse(readFileSync(join(root, 'native.json'), 'utf8')));
  if (!result.success) throw new Error(`native.json needs mending:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Android reads quotes and backslashes in a string resource as syntax, and `@` or `?` as a reference. */
const androidText = (text: string): string => escapeText(text.replace(/['"\\@?]/g, '\\$&'));

/** Writes each setting to its places in both projects. */
export function applyNativeSettings(root: string, settings: NativeSettings): void {
  const { appId, appName, version, build, iconColor } = settings;
  const { host } = new URL(settings.serverUrl);
  const places: Record<string, [RegExp, string | number][]> = {
    'android/app/build.gradle': [
      [/(?<=applicationId ")[^"]*/g, appId],
      [/(?<=versionName ")[^"]*/g, version],
      [/(?<=versionCode )\d+/g, build],
    ],
    'android/app/src/main/AndroidManifest.xml': [[/(?<=android:host=")[^"]*/g, host]],
    'android/app/src/main/res/values/strings.xml': [
      [/(?<=name="(app_name|title_activity_main)">)[^<]*/g, androidText(appName)],
      [/(?<=name="(package_name|custom_url_scheme)">)[^<]*/g, appId],
    ],
    'android/app/src/main/res/values/ic_launcher_background.xml': [[/#[0-9a-f]{6}/gi, iconColor]],
    'ios/App/App.xcodeproj/project.pbxproj': [
      [/(?<=PRODUCT_BUNDLE_IDENTIFIER = )[^;]*/g, appId],
      [/(?<=MARKETING_VERSION = )[^;]*/g, version],
      [/(?<=CURRENT_PROJECT_VERSION = )[^;]*/g, build],
    ],
    'ios/App/App/Info.plist': [[/(?<=CFBundleDisplayName<\/key>\s*<string>)[^<]*/g, escapeText(appName)]],
    'ios/App/App/App.entitlements': [[/(?<=applinks:)[^<]*/g, host]],
  };
  for (const [file, changes] of Object.entries(places)) {
    let text = readFileSync(join(root, file), 'utf8');
    for (const [place, value] of changes) {
      if (!text.match(place)) throw new Error(`${file} no longer has a place that matches ${place}.`);
      text = text.replace(place, () => String(value));
    }
    writeFileSync(join(root, file), text);
  }
}
