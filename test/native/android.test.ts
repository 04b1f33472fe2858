import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies, version } from '../../package.json';
import { LANGUAGES } from '../../src/api/i18n/language';
import { darkColors, lightColors } from '../../src/component/theme/colors';
import { fonts } from '../../src/component/theme/metrics';
import { PROJECT_ROOT, readProjectFile, readXmlElements } from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const buildScript = readProjectFile('android/app/build.gradle');

const libraryManifests = Object.keys(dependencies)
  .flatMap(name =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
      fileName => `node_modules/${name}/android/src/main/${fileName}`,
    ),
  )
  .filter(path => existsSync(join(PROJECT_ROOT, path)));

/** The permissions that remain after merging the app's and the libraries' manifests. */
function getMergedPermissions(buildType) {
  const elements = [
    `android/app/src/${buildType}/AndroidManifest.xml`,
    MAIN_MANIFEST,
    ...libraryManifests,
  ].flatMap(path => readXmlElements(path, 'uses-permission'));
  const getName = element => element.getAttribute('android:name').replace('android.permission.', '');
  const removedNames = elements
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(getName);
  return new Set(elements.map(getName).filter(name => !removedNames.includes(name)));
}

describe('permissions', () => {
  test('a release build asks for coarse location only', () => {
    expect(libraryManifests.length).toBeGreaterThan(0);
    expect(getMergedPermissions('release')).toEqual(new Set(['ACCESS_COARSE_LOCATION']));
  });

  test('a release build removes INTERNET even if a dependency declares it', () => {
    const element = readXmlElements('android/app/src/release/AndroidManifest.xml', 'uses-permission').find(
      permission => permission.getAttribute('android:name') === 'android.permission.INTERNET',
    );
    expect(element.getAttribute('tools:node')).toBe('remove');
  });

  test('a debug build can reach Metro', () => {
    expect(getMergedPermissions('debug')).toContain('INTERNET');
  });
});

describe('backup', () => {
  const [application] = readXmlElements(MAIN_MANIFEST, 'application');

  test('is turned off', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database and the settings', section => {
    const rulesName = application.getAttribute('android:dataExtractionRules').replace('@', '');
    const [rules] = readXmlElements(`${RESOURCES}/${rulesName}.xml`, section);
    const domains = Array.from(rules.getElementsByTagName('exclude'), rule => rule.getAttribute('domain'));
    expect(domains).toEqual(expect.arrayContaining(['file', 'database']));
  });
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('never signs a release with the debug key', () => {
  const [releaseBuildType] = buildScript.slice(buildScript.indexOf('buildTypes')).match(/release \{[^}]*\}/);
  expect(releaseBuildType).toContain('signingConfigs.release');
  expect(releaseBuildType).not.toContain('debug');
});

test("declares the app's languages", () => {
  const locales = readXmlElements(`${RESOURCES}/xml/locale_config.xml`, 'locale');
  expect(locales.map(locale => locale.getAttribute('android:name'))).toEqual(LANGUAGES);
});

test.each(Object.values(fonts))('bundles an identical copy of %s', family => {
  const readFont = directory => readFileSync(join(PROJECT_ROOT, directory, `fonts/${family}.ttf`));
  expect(readFont('android/app/src/main/assets').equals(readFont('assets'))).toBe(true);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("%s has the theme's colours", (directory, { background, accent }) => {
  const colors = readXmlElements(`${RESOURCES}/${directory}/colors.xml`, 'color');
  const valuesByName = Object.fromEntries(
    colors.map(color => [color.getAttribute('name'), color.textContent]),
  );
  expect(valuesByName).toMatchObject({ background, accent });
});

test('defines every resource that it refers to', () => {
  const resourcePaths = readdirSync(join(PROJECT_ROOT, RESOURCES), { recursive: true });
  const xmlPaths = resourcePaths.filter(path => path.endsWith('.xml')).map(path => `${RESOURCES}/${path}`);
  const definedNames = [
    ...resourcePaths.map(path => path.replace(/^(\w+)[^/]*\/(\w+)\.\w+$/, '$1/$2')),
    ...xmlPaths
      .flatMap(path => readXmlElements(path, '*'))
      .map(element => `${element.tagName}/${element.getAttribute('name')}`),
  ];
  // Names that start with abc_ belong to AppCompat.
  const referencedNames = [MAIN_MANIFEST, ...xmlPaths].flatMap(
    path => readProjectFile(path).match(/(?<=@)\w+\/(?!abc_)\w+/g) ?? [],
  );
  expect(referencedNames).toContain('mipmap/ic_launcher_monochrome');
  expect(referencedNames.filter(name => !definedNames.includes(name))).toEqual([]);
});
