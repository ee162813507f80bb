import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { APPLICATION_ID } from 'constants/config';
import { PALETTES } from 'constants/theme/palette';
import { FONTS } from 'constants/theme/typography';
import { projectPath } from 'tools/shared/paths';
import { captured, COMPONENT_NAME, FONT_FILES, read, VERSION } from './project';

const APP = 'ios/Zizheng';
const CATALOG = `${APP}/Images.xcassets`;
const PROJECT = 'ios/Zizheng.xcodeproj/project.pbxproj';
const project = xcode.project(projectPath(PROJECT)).parseSync();
const info = plist.parse(read(APP, 'Info.plist'));

it.each(['Debug', 'Release'])(
  '%s has the identifier and version of the app, for iPhones',
  build => {
    const setting = (name: string) =>
      String(project.getBuildProperty(name, build));
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(APPLICATION_ID);
    expect(setting('MARKETING_VERSION')).toBe(VERSION);
    expect(setting('TARGETED_DEVICE_FAMILY')).toBe('1');
    expect(read('ios/Podfile')).toContain(
      `platform :ios, '${setting('IPHONEOS_DEPLOYMENT_TARGET')}'`,
    );
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  },
);

it('refers only to objects that the project has, and to nothing of the template', () => {
  const text =
    read(PROJECT) +
    read('ios/Zizheng.xcodeproj/xcshareddata/xcschemes/Zizheng.xcscheme');
  expect(new Set(captured(text, /\b([0-9A-F]{24})\b/g))).toEqual(
    new Set(captured(text, /^\t\t([0-9A-F]{24})\b/gm)),
  );
  expect(text).not.toMatch(/HelloWorld|org\.reactjs/);
});

it("moves a release's debug tables to a source map, as the size check assumes", () => {
  expect(project.getBuildProperty('SOURCEMAP_FILE', 'Release')).toContain(
    'main.jsbundle.map',
  );
});

it('has the set-up that the libraries need', () => {
  expect(read('ios/Podfile')).toContain('use_expo_modules!');
  expect(read('ios/Podfile')).toContain("setup_permissions(['Microphone'])");
  expect(read(APP, 'AppDelegate.swift')).toContain(
    `initWithStoryboard("${info.UILaunchStoryboardName}"`,
  );
});

it("starts the registered component from Expo's scene delegate", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(
    read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  expect(read(APP, 'AppDelegate.swift')).toContain(
    ': ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(read(APP, 'AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${COMPONENT_NAME}"`,
  );
});

it('copies the fonts, texts, splash and privacy manifest into the app', () => {
  const { files } = project.pbxResourcesBuildPhaseObj();
  expect(
    files
      .map(({ comment }: { comment: string }) => comment.split(' ')[0])
      .sort(),
  ).toEqual([
    'BootSplash.storyboard',
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
    ...FONT_FILES,
  ]);
  expect(project.pbxGroupByName('Fonts').path).toBe('../assets/fonts/font');
  expect(info.UIAppFonts).toEqual(FONT_FILES);
  const sources = captured(read(PROJECT), /path = "?(Zizheng\/[^";]+)/g);
  expect(sources.filter(file => !existsSync(projectPath('ios', file)))).toEqual(
    [],
  );
});

it.each(FONT_FILES)('%s carries a family name that the styles use', file => {
  const font = readFileSync(projectPath('assets/fonts/font', file));
  const carried = Object.values(FONTS).filter(name =>
    font.includes(Buffer.from(name, 'utf16le').swap16()),
  );
  expect(carried).toHaveLength(1);
});

it('asks for the microphone alone, in both languages', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSMicrophoneUsageDescription']);
  const texts = (language: string) =>
    captured(
      read(APP, `${language}.lproj/InfoPlist.strings`),
      /"(?:CFBundleDisplayName|NSMicrophoneUsageDescription)" = "(.+)";/g,
    );
  expect(texts('en')).toEqual(['Zizheng', info.NSMicrophoneUsageDescription]);
  expect(texts('zh-Hans')).toEqual(['字正', expect.stringContaining('麦克风')]);
});

it('declares what scoring collects, and no tracking', () => {
  const privacy = plist.parse(read(APP, 'PrivacyInfo.xcprivacy'));
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      'AudioData',
      'OtherUserContent',
      'PurchaseHistory',
      'UserID',
    ].map(type => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  });
});

it("has an icon that the App Store takes, and a splash in the page's colours", async () => {
  const icon = await sharp(
    projectPath(CATALOG, 'AppIcon.appiconset/icon.png'),
  ).metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  const channels = captured(
    read(CATALOG, 'Page.colorset/Contents.json'),
    /"0x(\w\w)"/g,
  );
  expect(channels).toEqual(
    captured(PALETTES.light.page + PALETTES.dark.page, /(\w\w)/g),
  );
});

it('merges both folders of clips into the app, and drops those of an earlier build', () => {
  const root = mkdtempSync(path.join(tmpdir(), 'zizheng build '));
  const files = [
    'ios/Podfile',
    'assets/audio/raw/ma1.mp3',
    'assets/imported/raw/.gitignore',
    'assets/imported/raw/imported_official_1.mp3',
    'built/Zizheng.app/raw/imported_official_2.mp3',
  ];
  try {
    for (const file of files) {
      mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
      writeFileSync(path.join(root, file), '');
    }
    const { shellScript } = project.pbxItemByComment(
      'Bundle audio',
      'PBXShellScriptBuildPhase',
    );
    execFileSync('sh', ['-c', JSON.parse(shellScript)], {
      env: {
        ...process.env,
        SRCROOT: path.join(root, 'ios'),
        TARGET_BUILD_DIR: path.join(root, 'built'),
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Zizheng.app',
      },
    });
    expect(readdirSync(path.join(root, 'built/Zizheng.app/raw'))).toEqual([
      'imported_official_1.mp3',
      'ma1.mp3',
    ]);
  } finally {
    rmSync(root, { recursive: true });
  }
});
