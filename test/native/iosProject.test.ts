import {existsSync} from 'node:fs';
import path from 'node:path';
import {PBXVariantGroup, XcodeProject} from '@bacons/xcode';
import sharp from 'sharp';
import {name as appName} from '../../app.json';
import {FONTS} from '../../config/theme';
import {LANGUAGES} from '../../domain/language';
import {version} from '../../package.json';
import {
  findAllMatches,
  listProjectFiles,
  parseXmlFile,
  PROJECT_ROOT,
  readProjectFile,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Solfari';
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
/** The Swift sources import these, which links them. */
const IMPLICIT_FRAMEWORKS = ['Foundation', 'UIKit'];
const NON_FRAMEWORK_HEADER_DIRECTORIES = ['AppSpecs', 'React', 'mach'];

const {rootObject: project} = XcodeProject.open(
  path.join(PROJECT_ROOT, 'ios/Solfari.xcodeproj/project.pbxproj'),
);
const target = project.getMainAppTarget('ios');
const configurations =
  target.props.buildConfigurationList.props.buildConfigurations;
const infoPlist = target.getDefaultConfiguration().getInfoPlist();
const usageDescriptionKeys = Object.keys(infoPlist).filter(key =>
  key.endsWith('UsageDescription'),
);

function listFilePaths(buildPhase) {
  return buildPhase.props.files
    .flatMap(({props: {fileRef}}) =>
      // `getRealPath` cannot resolve the children of a variant group.
      PBXVariantGroup.is(fileRef)
        ? fileRef.props.children.map(({props}) => path.join('ios', props.path))
        : path.relative(PROJECT_ROOT, fileRef.getRealPath()),
    )
    .sort();
}

function getBuildSettings(configurationName) {
  return configurations.find(({props}) => props.name === configurationName)
    .props.buildSettings;
}

describe('Xcode project', () => {
  it('compiles exactly the native sources on disk', () => {
    expect(listFilePaths(target.getSourcesBuildPhase())).toEqual(
      listProjectFiles(APP_DIRECTORY, /\.(swift|mm?)$/),
    );
  });

  it('bundles exactly the resources and fonts on disk', () => {
    expect(listFilePaths(target.getResourcesBuildPhase())).toEqual([
      ...listProjectFiles('assets/fonts', /\.(ttf|txt)$/),
      ...listProjectFiles(
        APP_DIRECTORY,
        /\.(storyboard|strings|xcassets|xcprivacy)$/,
      ),
    ]);
  });

  it('links every framework that Objective-C++ imports', () => {
    const importedFrameworks = listProjectFiles(APP_DIRECTORY, /\.(mm|h)$/)
      .flatMap(filePath =>
        findAllMatches(readProjectFile(filePath), /#import <(\w+)\//g),
      )
      .filter(
        name =>
          ![
            ...IMPLICIT_FRAMEWORKS,
            ...NON_FRAMEWORK_HEADER_DIRECTORIES,
          ].includes(name),
      );
    const linkedFrameworks = target
      .getFrameworksBuildPhase()
      .props.files.map(
        ({props: {fileRef}}) => path.parse(fileRef.props.path).name,
      );
    expect(linkedFrameworks).toEqual(
      expect.arrayContaining(importedFrameworks),
    );
  });

  it.each(['Debug', 'Release'])(
    'has the id, version and signing team in %s',
    configurationName => {
      expect(getBuildSettings(configurationName)).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'com.solfari.app',
        MARKETING_VERSION: version,
        DEVELOPMENT_TEAM: '$(SOLFARI_DEVELOPMENT_TEAM)',
      });
    },
  );

  it.each(['Debug', 'Release'])(
    'names an existing bridging header in %s',
    configurationName => {
      const headerPath =
        getBuildSettings(configurationName).SWIFT_OBJC_BRIDGING_HEADER;
      expect(existsSync(path.join(PROJECT_ROOT, 'ios', headerPath))).toBe(true);
    },
  );

  it('embeds the development entry in Debug only', () => {
    expect(getBuildSettings('Debug').ENTRY_FILE).toBe('dev/device.tsx');
    expect(getBuildSettings('Release').ENTRY_FILE).toBeUndefined();
  });

  it('starts the component that app.json names', () => {
    expect(readProjectFile(`${APP_DIRECTORY}/AppDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('Info.plist', () => {
  it('uses the scene life cycle with an existing delegate', () => {
    const [scene] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );
    expect(readProjectFile(`${APP_DIRECTORY}/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('allows only landscape on phones and every orientation on tablets', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('forces the light appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  it("lets the navigator's screens hide the status bar", () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it("registers the theme's fonts", () => {
    expect(infoPlist.UIAppFonts).toEqual(
      Object.values(FONTS)
        .map(font => `${font}.ttf`)
        .sort(),
    );
  });

  it('asks only for Bluetooth and the microphone', () => {
    expect(usageDescriptionKeys).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  it.each(LANGUAGES)('has every permission text in %s', language => {
    const strings = readProjectFile(
      `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
    );
    expect(findAllMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
      usageDescriptionKeys,
    );
    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(project.props.knownRegions).toContain(language);
  });
});

describe('assets', () => {
  it('lists exactly the images of the asset catalog', () => {
    const listedPaths = listProjectFiles(
      CATALOG_DIRECTORY,
      /set.Contents\.json$/,
    ).flatMap(contentsPath =>
      JSON.parse(readProjectFile(contentsPath)).images.map(({filename}) =>
        path.join(path.dirname(contentsPath), filename),
      ),
    );
    expect(listedPaths).toEqual(listProjectFiles(CATALOG_DIRECTORY, /\.png$/));
  });

  it('has an opaque 1024 px app icon', async () => {
    const iconPath = path.join(
      PROJECT_ROOT,
      CATALOG_DIRECTORY,
      'AppIcon.appiconset/AppIcon.png',
    );
    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it('shows an image of the catalog on the launch screen', () => {
    const [storyboard] = parseXmlFile(
      `${APP_DIRECTORY}/${infoPlist.UILaunchStoryboardName}.storyboard`,
    ).document;
    const imageSet = `${storyboard.resources[0].image[0].name}.imageset`;
    expect(
      existsSync(path.join(PROJECT_ROOT, CATALOG_DIRECTORY, imageSet)),
    ).toBe(true);
  });

  it('declares no tracking and no collected data in the privacy manifest', () => {
    const privacyManifest = readProjectFile(
      `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
    );
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).toMatch(
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });
});
