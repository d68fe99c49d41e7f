import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist, type PlistObject } from 'plist';
import {
  appName,
  appVersion,
  listFontFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Tillside';
const ASSET_CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const infoPlist = parsePlist(readProjectFile(APP_DIRECTORY, 'Info.plist')) as PlistObject;
const xcodeProject = readProjectFile('ios/Tillside.xcodeproj/project.pbxproj');

/** Returns the value of `name` in the Debug and the Release configuration. */
function getBuildSettingValues(name: string) {
  return [...xcodeProject.matchAll(new RegExp(`\\b${name} = "?([^";]+)`, 'g'))].map(
    ([, value]) => value,
  );
}

function listBuildPhaseFiles(phase: 'Sources' | 'Resources') {
  return [...xcodeProject.matchAll(new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'))].map(
    ([, fileName]) => fileName,
  );
}

describe('identity', () => {
  test('has the bundle id com.tillside.app', () => {
    expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'com.tillside.app',
      'com.tillside.app',
    ]);
  });

  test('has the version of package.json', () => {
    expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([appVersion, appVersion]);
  });

  test('starts the component that index.js registers', () => {
    expect(readProjectFile(APP_DIRECTORY, 'SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('Xcode project', () => {
  test('defines every object that it references', () => {
    const definedIds = xcodeProject.match(/(?<=^\t\t)[0-9A-F]{24}/gm);

    expect(new Set(xcodeProject.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(definedIds));
  });

  test('compiles every source file', () => {
    const sourceFiles = readdirSync(resolveProjectPath(APP_DIRECTORY)).filter(fileName =>
      /\.(swift|m)$/.test(fileName),
    );

    expect(listBuildPhaseFiles('Sources').sort()).toEqual(sourceFiles.sort());
  });

  test('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });
});

describe('resources', () => {
  const appFonts = listFontFiles('src/assets/fonts');

  test('bundles the fonts of src/assets', () => {
    expect(xcodeProject).toContain('path = ../src/assets/fonts;');
    expect(listBuildPhaseFiles('Resources')).toEqual(expect.arrayContaining(appFonts));
  });

  test('registers the app fonts and the icon font', () => {
    const iconFonts = listFontFiles('node_modules/@react-native-vector-icons/ionicons/fonts');

    expect(infoPlist.UIAppFonts).toEqual([...appFonts, ...iconFonts].sort());
  });

  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
    '%s has every image that it lists',
    imageSet => {
      const { images } = JSON.parse(
        readProjectFile(ASSET_CATALOG_DIRECTORY, imageSet, 'Contents.json'),
      );

      expect(readdirSync(resolveProjectPath(ASSET_CATALOG_DIRECTORY, imageSet)).sort()).toEqual(
        ['Contents.json', ...images.map((image: { filename: string }) => image.filename)].sort(),
      );
    },
  );

  test('the app icon is 1024 px without an alpha channel, as the App Store requires', () => {
    const png = readFileSync(
      resolveProjectPath(ASSET_CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
    };
    const rgbColorType = 2;

    expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });

  test('the launch screen uses assets of the catalog', () => {
    const { resources } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
      readProjectFile(APP_DIRECTORY, 'LaunchScreen.storyboard'),
    ).document;

    expect(readdirSync(resolveProjectPath(ASSET_CATALOG_DIRECTORY))).toEqual(
      expect.arrayContaining([
        `${resources.image.name}.imageset`,
        `${resources.namedColor.name}.colorset`,
      ]),
    );
  });

  test('follows the system dark mode setting', () => {
    expect(infoPlist).not.toHaveProperty('UIUserInterfaceStyle');
  });
});

describe('permissions', () => {
  test('explains only the camera, the local network and the photo library', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('camera'),
      NSLocalNetworkUsageDescription: expect.stringContaining('local network'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
    });
  });

  test('compiles only the camera handler of react-native-permissions', () => {
    expect(readProjectFile('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });
});

describe('security', () => {
  test('allows http:// stores, with no other key that would make iOS ignore NSAllowsArbitraryLoads', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('excludes the saved stores from backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('registers ConnectionKeyRequestHandler with React Native', () => {
    expect(readProjectFile(APP_DIRECTORY, 'AppDelegate.swift')).toContain(
      'dependencyProvider = DependencyProvider()',
    );
    expect(readProjectFile(APP_DIRECTORY, 'ReactNativeDelegate.swift')).toContain(
      '["ConnectionKeyRequestHandler"]',
    );
  });

  test('bundles the privacy manifest', () => {
    expect(listBuildPhaseFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
  });

  test('declares no tracking and no collected data', () => {
    expect(parsePlist(readProjectFile(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
