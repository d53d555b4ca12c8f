// All of a phone build that needs no SDK: autolinking, code generation, Metro and Hermes.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {root, run} from '../launch/checkout.mjs';

const PLATFORMS = ['ios', 'android'];
const OLDEST_IOS = 15;
const HERMES_FOLDERS = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};

const app = join(root, 'app');
const output = join(root, '.cache/phones');
const installed = (...path) => join(root, 'node_modules', ...path);
const cli = installed('react-native/cli.js');
const hermesc = installed('hermes-compiler/hermesc', HERMES_FOLDERS[process.platform], 'hermesc');
const inApp = {cwd: app, stdio: ['ignore', 'ignore', 'inherit']};

/** Every dependency that brings a pod must be linked on both phones. */
function checkAutolinking() {
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], {cwd: app, encoding: 'utf8'}),
  );
  const {dependencies} = JSON.parse(readFileSync(join(app, 'package.json'), 'utf8'));
  const native = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(installed(name)).some(file => file.endsWith('.podspec')),
  );
  for (const platform of PLATFORMS) {
    assert.ok(config.project[platform], `The ${platform} project was not found.`);
    const unlinked = native.filter(name => !config.dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }
  console.log(`${Object.keys(config.dependencies).length} native packages link on both phones.`);
}

function checkNativeInputs() {
  const gradle = readFileSync(installed('onnxruntime-react-native/android/build.gradle'), 'utf8');
  assert.doesNotMatch(gradle, /VersionNumber/, 'onnxruntime-react-native is not patched.');
  assert.ok(existsSync(installed('mana-font/fonts/mana.ttf')), 'The Mana font is missing.');
  assert.ok(existsSync(join(app, 'assets/models')), 'The text model is missing: npm run model');
}

/** Reads the projects as text, since neither CocoaPods nor Gradle can run here. */
function checkBuildSteps() {
  const textOf = file => readFileSync(join(app, file), 'utf8');
  assert.match(
    textOf('ios/Podfile'),
    /pods_project\.targets[^]*min_ios_version_supported[^]*'IPHONEOS_DEPLOYMENT_TARGET'\] =/,
    'The Podfile must raise the deployment target of every pod target, or Xcode 27 fails.',
  );
  const xcode = textOf('ios/TradingCardDeckBuilder.xcodeproj/project.pbxproj');
  for (const [, version] of xcode.matchAll(/IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g)) {
    assert.ok(parseFloat(version) >= OLDEST_IOS, `Xcode 27 cannot build for iOS ${version}.`);
  }
  for (const project of [xcode, textOf('android/app/build.gradle')]) {
    assert.match(project, /checkRelease\.js/, "A release build must check its server's address.");
    assert.match(project, /mana-font\/fonts\/mana\.ttf/, 'A build must bring the Mana font.');
  }
}

function build(platform) {
  const bundle = join(output, `${platform}.js`);
  const bytecode = join(output, `${platform}.hbc`);
  const codegen = installed('react-native/scripts/generate-codegen-artifacts.js');
  run(
    `Generating native interfaces for ${platform}`,
    process.execPath,
    [codegen, '-p', '.', '-t', platform, '-o', join(output, platform)],
    inApp,
  );
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
  ];
  run(`Bundling for ${platform}`, process.execPath, [cli, 'bundle', ...options], inApp);
  run(`Compiling for ${platform}`, hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  console.log(
    `${platform}: ${(statSync(bytecode).size / 2 ** 20).toFixed(1)} MB of Hermes bytecode.`,
  );
}

rmSync(output, {recursive: true, force: true});
mkdirSync(output, {recursive: true});
checkAutolinking();
checkNativeInputs();
checkBuildSteps();
PLATFORMS.forEach(build);
