// Checks what can be checked of the phone builds without the Android SDK or Xcode.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const PLATFORMS = ['ios', 'android'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'firmstead-phone-build-'));

function getModulePath(...segments) {
  return path.join(rootDirectory, 'node_modules', ...segments);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function runProgram(program, programArguments) {
  const options = {cwd: rootDirectory, maxBuffer: Infinity};
  const {stdout} = await promisify(execFile)(program, programArguments, options);
  return stdout;
}

function runReactNativeScript(script, scriptArguments) {
  return runProgram(process.execPath, [getModulePath('react-native', script), ...scriptArguments]);
}

/** Returns the linked libraries, after checking that none with native code is left out. */
async function checkAutolinking() {
  const {dependencies} = JSON.parse(await runReactNativeScript('cli.js', ['config']));
  const nativeLibraryNames = Object.keys(
    readJson(path.join(rootDirectory, 'package.json')).dependencies,
  ).filter(name => existsSync(getModulePath(name, 'android', 'build.gradle')));

  for (const name of nativeLibraryNames) {
    for (const platform of PLATFORMS) {
      assert(dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
    }
  }
  console.log(`Autolinking: ${nativeLibraryNames.length} libraries on both platforms`);
  return Object.values(dependencies);
}

function readPermissions(manifestPath) {
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return manifest.match(/android\.permission\.\w+/g) ?? [];
}

function checkAndroidPermissions(libraries) {
  const appManifestPath = path.join(rootDirectory, 'android/app/src/main/AndroidManifest.xml');
  const appPermissions = readPermissions(appManifestPath);

  for (const {name, root} of libraries) {
    for (const permission of readPermissions(`${root}/android/src/main/AndroidManifest.xml`)) {
      assert(
        appPermissions.includes(permission),
        `${name} merges in ${permission}: declare or remove it in ${appManifestPath}`,
      );
    }
  }
  console.log('Android permissions: the manifest declares or removes each one of the libraries');
}

async function checkCodegen(platform) {
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    ...['--path', rootDirectory],
    ...['--targetPlatform', platform],
    ...['--outputPath', path.join(outputDirectory, `codegen-${platform}`)],
    // Otherwise the code of React Native's own modules is written into node_modules.
    '--forceOutputPath',
  ]);
  console.log(`Codegen for ${platform}: passed`);
}

function assertNoDevModules(sourceMapPath) {
  const devDirectory = path.join(rootDirectory, 'dev', path.sep);
  const sources = readJson(sourceMapPath).sources.map(source =>
    path.resolve(rootDirectory, source),
  );
  assert(
    sources.includes(path.join(rootDirectory, 'index.js')),
    `the sources of ${sourceMapPath} do not resolve against ${rootDirectory}`,
  );
  const devSources = sources.filter(source => source.startsWith(devDirectory));
  assert(devSources.length === 0, `the release bundle contains ${devSources.join(', ')}`);
}

async function checkReleaseBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  await runReactNativeScript('cli.js', [
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    // The native builds pass both flags when the engine is Hermes.
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  assertNoDevModules(`${bundlePath}.map`);

  const bytecodePath = `${bundlePath}.hbc`;
  await runProgram(getModulePath('hermes-compiler/hermesc', HERMESC_BY_HOST[process.platform]), [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`Release bundle for ${platform}: ${megabytes} MB of Hermes bytecode`);
}

try {
  checkAndroidPermissions(await checkAutolinking());
  for (const platform of PLATFORMS) {
    await checkCodegen(platform);
    await checkReleaseBundle(platform);
  }
} catch (error) {
  console.error(error.message, error.stdout ?? '');
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, {recursive: true, force: true});
}
