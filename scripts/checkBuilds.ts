// Builds all that can be built without a phone SDK, in a temporary directory, and checks the results.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve, sep } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
};

const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_CLI = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const VITE_CLI = 'node_modules/vite/bin/vite.js';

const TEST_SOURCE = /^(dev|test)\/|^(src|desktop)\/.*\.test\.tsx?$/;

function runNode(script: string, args: string[]): string {
  return execFileSync(process.execPath, [script, ...args], { encoding: 'utf8', maxBuffer: Infinity });
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path => join(directory, path));
}

/** The sources of a source map, as paths relative to the project root. */
function readSourcePaths(mapPath: string): string[] {
  return readJson<{ sources: string[] }>(mapPath).sources.map(source =>
    relative('.', resolve(dirname(mapPath), source)).replaceAll(sep, '/'),
  );
}

function checkSources(target: string, sourcePaths: string[], foreignDirectory: string): void {
  assert(sourcePaths.includes('src/App.tsx'), `The ${target} source maps do not list src/App.tsx.`);
  const forbiddenPaths = sourcePaths.filter(
    path => TEST_SOURCE.test(path) || path.startsWith(foreignDirectory),
  );
  assert.deepEqual(forbiddenPaths, [], `The ${target} build holds ${forbiddenPaths.join(', ')}.`);
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runNode(REACT_NATIVE_CLI, ['config']));
  const { dependencies } = readJson<{ dependencies: Record<string, string> }>('package.json');
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `Autolinking found no ${platform} project.`);
    for (const name of nativeLibraries.filter(library => library !== 'react-native')) {
      assert(config.dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}.`);
    }
  }
  console.log(`autolinking: ${Object.keys(config.dependencies).length} libraries on both platforms`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  runNode(CODEGEN_CLI, ['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory]);
  const headerCount = listFiles(outputDirectory).filter(path => path.endsWith('.h')).length;
  assert(headerCount > 0, `Codegen wrote no header for ${platform}.`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

function checkPhoneBundle(platform: Platform, bundlePath: string): void {
  runNode(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Like Gradle and Xcode, leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${bundlePath}-assets`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  checkSources(platform, readSourcePaths(`${bundlePath}.map`), 'desktop/');
  const bytecodePath = `${bundlePath}.hbc`;
  // With -output-source-map the debug information stays out of the bytecode, as in an Android release.
  execFileSync(HERMESC, ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

function checkDesktopBuild(outputDirectory: string): void {
  runNode(VITE_CLI, [
    'build',
    '--config=desktop/vite.config.mts',
    '--sourcemap',
    `--outDir=${outputDirectory}`,
  ]);
  const mapPaths = listFiles(outputDirectory).filter(path => path.endsWith('.map'));
  checkSources('desktop', mapPaths.flatMap(readSourcePaths), 'src/api/device/');

  const serviceWorker = readFileSync(join(outputDirectory, 'sw.js'), 'utf8');
  const assetNames = readdirSync(join(outputDirectory, 'assets')).filter(name => !name.endsWith('.map'));
  for (const name of assetNames) {
    assert(serviceWorker.includes(`assets/${name}`), `The service worker does not precache ${name}.`);
  }
  console.log(`desktop: all ${assetNames.length} assets are precached`);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'dewline-builds-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, join(temporaryDirectory, `${platform}-codegen`));
    checkPhoneBundle(platform, join(temporaryDirectory, `${platform}.js`));
  }
  checkDesktopBuild(join(temporaryDirectory, 'desktop'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
