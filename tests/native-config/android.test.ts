import { readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import {
  appName,
  appVersion,
  listFontFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const parseXml = (filePath: string) => xmlParser.parse(readProjectFile(MAIN_DIRECTORY, filePath));
const readKotlinFile = (fileName: string) =>
  readProjectFile(MAIN_DIRECTORY, 'java/com/tillside/app', fileName);

const { manifest } = parseXml('AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');
const xmlFilePaths = readdirSync(resolveProjectPath(MAIN_DIRECTORY), {
  recursive: true,
  encoding: 'utf8',
}).filter(filePath => filePath.endsWith('.xml'));

describe('identity', () => {
  test('has the application id com.tillside.app', () => {
    expect(buildScript).toContain('applicationId "com.tillside.app"');
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${appVersion}"`);
  });

  test('starts the component that index.js registers', () => {
    expect(readKotlinFile('MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });
});

describe('resources', () => {
  test('every XML file is well-formed', () => {
    const malformedPaths = xmlFilePaths.filter(
      filePath => XMLValidator.validate(readProjectFile(MAIN_DIRECTORY, filePath)) !== true,
    );

    expect(malformedPaths).toEqual([]);
  });

  test('every resource reference resolves', () => {
    const xmlText = xmlFilePaths
      .map(filePath => readProjectFile(MAIN_DIRECTORY, filePath))
      .join('\n');
    const fileResources = xmlFilePaths.map(filePath => {
      const [resourceType] = path.basename(path.dirname(filePath)).split('-');
      return `@${resourceType}/${path.basename(filePath, '.xml')}`;
    });
    const valueResources = [...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, resourceType, name]) => `@${resourceType}/${name}`,
    );
    // Names that start with abc_ belong to AppCompat.
    const references = xmlText.match(/@\w+\/(?!abc_)\w+/g) ?? [];

    expect(references).not.toHaveLength(0);
    expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
  });

  test('the adaptive icon has a monochrome layer', () => {
    expect(parseXml('res/mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon']).toHaveProperty(
      'monochrome.drawable',
    );
  });

  test('packages the fonts of src/assets under assets/fonts', () => {
    const assetDirectory = buildScript.match(/assets\.srcDirs \+= "(.+)"/)?.[1] ?? '';

    expect(listFontFiles(path.join('android/app', assetDirectory, 'fonts'))).toEqual(
      listFontFiles('src/assets/fonts'),
    );
  });
});

describe('permissions', () => {
  test('declares only the network and the camera', () => {
    expect(manifest['uses-permission']).toEqual([
      { name: 'android.permission.INTERNET' },
      { name: 'android.permission.CAMERA' },
    ]);
  });

  test('installs on a device without a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
  });
});

describe('security', () => {
  test('allows http:// stores in release builds', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('true');
  });

  test('disables backup', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes saved stores and keys from %s',
    section => {
      const rules = parseXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

      expect(rules[section].exclude).toEqual(
        expect.arrayContaining(
          ['database', 'file', 'sharedpref'].map(domain => ({ domain, path: '.' })),
        ),
      );
    },
  );

  test('runs ConnectionKeyInterceptor on every redirect', () => {
    expect(readKotlinFile('MainApplication.kt')).toContain(
      '.addNetworkInterceptor(ConnectionKeyInterceptor())',
    );
  });

  test('signs a release with the upload key only', () => {
    expect(buildScript.match(/signingConfig signingConfigs\.\w+/g)).toEqual([
      'signingConfig signingConfigs.release',
    ]);
  });

  test('reads every signing value from a Gradle property', () => {
    expect(buildScript.match(/^\s*(storeFile|storePassword|keyAlias|keyPassword) .+/gm)).toEqual(
      Array(4).fill(expect.stringContaining('TILLSIDE_UPLOAD_')),
    );
  });
});

describe('activity', () => {
  test.each(['installSplashScreen()', 'fragmentFactory = RNScreensFragmentFactory()'])(
    'runs %s before super.onCreate',
    statement => {
      const [precedingSource] = readKotlinFile('MainActivity.kt').split('super.onCreate(');

      expect(precedingSource).toContain(statement);
    },
  );

  test('draws edge to edge on every Android version', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test('uses the soft input mode that react-native-keyboard-controller requires', () => {
    expect(manifest.application.activity.windowSoftInputMode).toBe('adjustResize');
  });

  test('is not recreated when dark mode changes', () => {
    expect(manifest.application.activity.configChanges.split('|')).toContain('uiMode');
  });
});
