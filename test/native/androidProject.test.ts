import {existsSync} from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../app.json';
import {COLORS, PINK} from '../../config/theme';
import {LANGUAGES} from '../../domain/language';
import {version} from '../../package.json';
import {
  findAllMatches,
  listProjectFiles,
  parseXmlFile,
  PROJECT_ROOT,
  readProjectFile,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/com/solfari/app`;

const [manifest] = parseXmlFile(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const buildScript = readProjectFile('android/app/build.gradle');

function listPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(({node}) => node === mergeRule)
    .map(({name}) => name.split('.').pop())
    .sort();
}

/** Returns every resource of the app as "type/name". */
function listResources() {
  return listProjectFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
    filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      if (type !== 'values') {
        return `${type}/${path.parse(filePath).name}`;
      }
      const [{color = [], string = [], style = []}] =
        parseXmlFile(filePath).resources;
      return Object.entries({color, string, style}).flatMap(
        ([valueType, values]) => values.map(({name}) => `${valueType}/${name}`),
      );
    },
  );
}

describe('manifest', () => {
  it('requests only the permissions that the features need', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
    ]);
  });

  it('removes exact alarms and the advertising id from the merged manifest', () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining(['AD_ID', 'SCHEDULE_EXACT_ALARM']),
    );
  });

  it('requires no hardware feature', () => {
    expect(
      manifest['uses-feature'].filter(({required}) => required !== 'false'),
    ).toEqual([]);
  });

  it('declares the feature without which Companion Device Manager throws', () => {
    expect(manifest['uses-feature'].map(({name}) => name)).toContain(
      'android.software.companion_device_setup',
    );
  });

  it('can see text-to-speech engines', () => {
    expect(manifest.queries[0].intent[0].action[0].name).toBe(
      'android.intent.action.TTS_SERVICE',
    );
  });

  it('opens in landscape', () => {
    expect(activity.screenOrientation).toBe('sensorLandscape');
  });

  it('keeps the activity when a piano is plugged in or the language changes', () => {
    expect(activity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'navigation', 'locale']),
    );
  });

  it('offers each app language in the system settings', () => {
    const [config] = parseXmlFile(
      `${RESOURCE_DIRECTORY}/xml/locales_config.xml`,
    )['locale-config'];
    expect(application.localeConfig).toBe('@xml/locales_config');
    expect(config.locale.map(({name}) => name)).toEqual(LANGUAGES);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all data from %s',
    section => {
      const [rules] = parseXmlFile(
        `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      )['data-extraction-rules'];
      expect(application).toMatchObject({
        allowBackup: 'false',
        dataExtractionRules: '@xml/data_extraction_rules',
      });
      expect(rules[section][0].exclude.map(({domain}) => domain)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );
});

describe('resources', () => {
  it('defines exactly the resources that the XML files and the reminders use', () => {
    const xmlReferences = listProjectFiles(MAIN_DIRECTORY, /\.xml$/)
      .flatMap(filePath =>
        findAllMatches(readProjectFile(filePath), /[">]@(\w+\/\w+)/g),
      )
      // AppCompat supplies the resources with this prefix.
      .filter(reference => !reference.includes('/abc_'));
    const [iconName] = findAllMatches(
      readProjectFile('services/reminders/reminders.device.ts'),
      /smallIcon: '(\w+)'/g,
    );
    expect(new Set([...xmlReferences, `drawable/${iconName}`])).toEqual(
      new Set(listResources()),
    );
  });

  it('uses the theme colours', () => {
    const [{color}] = parseXmlFile(
      `${RESOURCE_DIRECTORY}/values/colors.xml`,
    ).resources;
    expect(color.map(element => element['#text'])).toEqual([
      COLORS.background,
      PINK.dark,
    ]);
  });
});

describe('sources', () => {
  it('declares each Kotlin file in the package of its directory', () => {
    const misplacedFiles = listProjectFiles(SOURCE_DIRECTORY, /\.kt$/).filter(
      filePath => {
        const packageName = path
          .relative(`${MAIN_DIRECTORY}/java`, path.dirname(filePath))
          .replaceAll(path.sep, '.');
        return !readProjectFile(filePath).startsWith(
          `package ${packageName}\n`,
        );
      },
    );
    expect(misplacedFiles).toEqual([]);
  });

  it("registers the app's package", () => {
    expect(readProjectFile(`${SOURCE_DIRECTORY}/MainApplication.kt`)).toContain(
      'add(SolfariPackage())',
    );
  });

  it('starts the component that app.json names', () => {
    expect(readProjectFile(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it('loads an existing development entry in debug builds', () => {
    const [entry] = findAllMatches(
      readProjectFile(`${SOURCE_DIRECTORY}/MainApplication.kt`),
      /jsMainModulePath = "(.+)"/g,
    );
    expect(existsSync(path.join(PROJECT_ROOT, `${entry}.tsx`))).toBe(true);
  });
});

describe('build script', () => {
  it('has the application id, and the version of package.json', () => {
    expect(buildScript).toContain('applicationId "com.solfari.app"');
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('signs only the debug build with the debug key', () => {
    expect(
      findAllMatches(
        buildScript,
        /(\w+) \{\s+signingConfig signingConfigs\.debug/g,
      ),
    ).toEqual(['debug']);
  });
});
