import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { APPLICATION_ID } from 'constants/config';
import { PALETTES } from 'constants/theme/palette';
import { FONTS, TYPE_SCALE } from 'constants/theme/typography';
import { nativePackages } from 'tools/release/autolinking';
import { projectPath } from 'tools/shared/paths';
import {
  captured,
  COMPONENT_NAME,
  FONT_FILES,
  list,
  read,
  VERSION,
} from './project';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;
const gradle = read('android/app/build.gradle');
const manifest = read(MAIN, 'AndroidManifest.xml');
const KOTLIN = `${MAIN}/java/${captured(gradle, /namespace "(.+)"/g)[0]!.replaceAll('.', '/')}`;

const ANY_PERMISSION = /"android\.permission\.(\w+)"/g;

/** From the manifest inside notifee's packed core library. */
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

it('has the identifier, version and names of the app', () => {
  expect(gradle).toContain(`applicationId "${APPLICATION_ID}"`);
  expect(gradle).toContain(`versionName "${VERSION}"`);
  expect(read(RES, 'values/strings.xml')).toContain('"app_name">Zizheng<');
  expect(read(RES, 'values-zh/strings.xml')).toContain('"app_name">字正<');
});

it.each(
  Object.entries({
    'android/settings.gradle': [
      'expo-autolinking-settings',
      'expoAutolinking.rnConfigCommand',
      'useExpoModules()',
      'useExpoVersionCatalog()',
    ],
    'android/build.gradle': ['expo-root-project'],
    'android/gradle.properties': [
      'hermesEnabled=true',
      'edgeToEdgeEnabled=true',
    ],
    [`${MAIN}/AndroidManifest.xml`]: [
      'screenOrientation="portrait"',
      '@style/BootTheme',
    ],
    [`${KOTLIN}/MainActivity.kt`]: [
      `= "${COMPONENT_NAME}"`,
      'RNScreensFragmentFactory()',
      'RNBootSplash.init(',
      'ReactActivityDelegateWrapper(',
    ],
    [`${KOTLIN}/MainApplication.kt`]: [
      'ExpoReactHostFactory.',
      'jsMainModulePath = BuildConfig.METRO_ENTRY',
      'onApplicationCreate(this)',
    ],
  }),
)('%s has the set-up that the libraries need', (file, edits) => {
  expect(edits.filter(edit => !read(file).includes(edit))).toEqual([]);
});

it('keeps only the permissions that it uses, of all that its libraries ask for', async () => {
  const asked = (await nativePackages())
    .map(name =>
      projectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(file => existsSync(file))
    .flatMap(file => captured(read(file), ANY_PERMISSION));
  const removed = captured(manifest, /permission\.(\w+)" tools:node="remove"/g);
  const merged = new Set([
    ...asked,
    ...NOTIFEE_PERMISSIONS,
    ...captured(manifest, ANY_PERMISSION),
  ]);
  expect(asked).toContain('WRITE_EXTERNAL_STORAGE');
  expect([...merged].filter(name => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('signs a release from the environment, and never with the debug key', () => {
  const secrets = captured(
    gradle,
    /(?:storePassword|keyAlias|keyPassword) (.+)/g,
  );
  expect(secrets).toEqual(
    Array(3).fill(expect.stringMatching(/^System\.getenv\(/)),
  );
  expect(gradle).not.toContain('signingConfigs.debug');
});

it('links the clips and fonts in place, under names that resources may have', () => {
  const folders = captured(gradle, /"\.\.\/\.\.\/(assets\/\w+)"/g);
  expect(folders).toEqual(['assets/audio', 'assets/imported', 'assets/fonts']);
  const files = [
    ...list('assets/audio/raw'),
    ...list('assets/imported/raw'),
    ...FONT_FILES,
  ];
  expect(
    files.filter(name => !/^[a-z][a-z0-9_]*\.(mp3|ttf)$/.test(name)),
  ).toEqual([]);
  expect(read(RES, 'raw/zizheng_keep.xml')).toContain(
    'tools:keep="@raw/*,@drawable/ic_notification"',
  );
});

it('registers each font family, with a file for each weight in use', () => {
  const application = read(KOTLIN, 'MainApplication.kt');
  const family = read(RES, 'font/plus_jakarta_sans.xml');
  expect(captured(application, /addCustomFont\(this, "(.+)"/g)).toEqual(
    Object.values(FONTS),
  );
  expect(new Set(captured(family, /fontWeight="(\d+)"/g))).toEqual(
    new Set(Object.values(TYPE_SCALE).map(({ fontWeight }) => fontWeight)),
  );
  const named = captured(application + family, /font[./](\w+_\d+)/g);
  expect(named.map(name => `${name}.ttf`)).toEqual(FONT_FILES);
});

it.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['drawable', 'ic_notification', 24],
  ['drawable', 'bootsplash_logo', 288],
])('has %s/%s at every density', async (type, name, dp) => {
  const densities = {
    mdpi: 160,
    hdpi: 240,
    xhdpi: 320,
    xxhdpi: 480,
    xxxhdpi: 640,
  };
  for (const [density, dpi] of Object.entries(densities)) {
    const image = await sharp(
      projectPath(RES, `${type}-${density}/${name}.png`),
    ).metadata();
    expect(image).toMatchObject({ width: (dp * dpi) / 160, hasAlpha: true });
  }
});

it("splashes in the page's colour, light and dark", () => {
  expect(read(RES, 'values/colors.xml')).toContain(
    `"page">${PALETTES.light.page}<`,
  );
  expect(read(RES, 'values-night/colors.xml')).toContain(
    `"page">${PALETTES.dark.page}<`,
  );
});
