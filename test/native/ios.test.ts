import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/api/i18n/language';
import { darkColors, lightColors } from '../../src/component/theme/colors';
import { fonts } from '../../src/component/theme/metrics';
import { PROJECT_ROOT, readPostScriptName, readProjectFile } from './projectFiles';

const ASSET_CATALOG = 'ios/Dewline/Images.xcassets';
const PROJECT_PATH = 'ios/Dewline.xcodeproj/project.pbxproj';

const info = plist.parse(readProjectFile('ios/Dewline/Info.plist'));
const { objects } = xcode.project(join(PROJECT_ROOT, PROJECT_PATH)).parseSync().hash.project;

/** The parser stores each comment as a string beside its object. */
function listObjects(type) {
  return Object.values(objects[type]).filter(value => typeof value === 'object');
}

function unquote(value) {
  return value.replaceAll('"', '');
}

function listBuildPhaseFileNames(phaseType) {
  const references = { ...objects.PBXFileReference, ...objects.PBXVariantGroup };
  const [phase] = listObjects(phaseType);
  return phase.files.map(file => unquote(references[objects.PBXBuildFile[file.value].fileRef].name));
}

describe('Xcode project', () => {
  test('defines every object that it refers to', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const referencedIds = readProjectFile(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);
    expect(referencedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  test('refers to files that exist', () => {
    const missingPaths = listObjects('PBXFileReference')
      .filter(file => file.sourceTree === '"<group>"' && !file.path.includes('Pods-'))
      .map(file => unquote(file.path))
      .filter(path => !existsSync(join(PROJECT_ROOT, 'ios', path)));
    expect(missingPaths).toEqual([]);
  });

  test('compiles every Swift file', () => {
    const swiftNames = readdirSync(join(PROJECT_ROOT, 'ios/Dewline')).filter(name => name.endsWith('.swift'));
    expect(listBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(swiftNames);
  });

  test('bundles the fonts, the permission texts and the privacy manifest', () => {
    expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([...info.UIAppFonts, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
    );
  });

  test('builds app.dewline for iPhone and iPad with the version of package.json', () => {
    const targetSettings = listObjects('XCBuildConfiguration')
      .map(configuration => configuration.buildSettings)
      .filter(settings => settings.INFOPLIST_FILE);
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: '"app.dewline"',
      TARGETED_DEVICE_FAMILY: '"1,2"',
      MARKETING_VERSION: version,
    };
    expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
  });
});

describe('privacy', () => {
  test('the manifest declares no tracking and no collected data', () => {
    expect(plist.parse(readProjectFile('ios/Dewline/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('location is approximate', () => {
    expect(info.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('the database is in the directory that the app excludes from iCloud', () => {
    expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
    expect(readProjectFile('ios/Dewline/AppDelegate.swift')).toMatch(
      /\.applicationSupportDirectory[^}]*isExcludedFromBackup = true/,
    );
  });

  test.each(LANGUAGES)('every permission text exists in %s', language => {
    const strings = readProjectFile(`ios/Dewline/${language}.lproj/InfoPlist.strings`);
    const expectedKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    expect(strings.match(/(?<=^")\w+(?=" = "[^"]+";$)/gm).sort()).toEqual(expectedKeys.sort());
  });
});

test("declares the app's languages", () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(Object.values(fonts))('registers a font with the PostScript name %s', family => {
  expect(info.UIAppFonts).toContain(`${family}.ttf`);
  expect(readPostScriptName(`assets/fonts/${family}.ttf`)).toBe(family);
});

test('rotates on iPhone and iPad', () => {
  expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

describe('asset catalog', () => {
  test("the launch screen has the theme's light and dark background", () => {
    const { colors } = JSON.parse(
      readProjectFile(`${ASSET_CATALOG}/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`),
    );
    const hexColors = colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
    );
    expect(hexColors).toEqual([lightColors.background, darkColors.background]);
  });

  test.each(['AppIcon.appiconset', `${info.UILaunchScreen.UIImageName}.imageset`])(
    '%s lists exactly its images',
    directory => {
      const { images } = JSON.parse(readProjectFile(`${ASSET_CATALOG}/${directory}/Contents.json`));
      const fileNames = readdirSync(join(PROJECT_ROOT, ASSET_CATALOG, directory));
      expect(images.map(image => image.filename).sort()).toEqual(
        fileNames.filter(name => name.endsWith('.png')),
      );
    },
  );

  test('the App Store icon is 1024 pixels wide and has no alpha channel', () => {
    const png = readFileSync(join(PROJECT_ROOT, ASSET_CATALOG, 'AppIcon.appiconset/icon.png'));
    const rgbColorType = 2;
    expect({ width: png.readUInt32BE(16), colorType: png[25] }).toEqual({
      width: 1024,
      colorType: rgbColorType,
    });
  });
});
