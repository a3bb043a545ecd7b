// Builds the release bundle of each platform with Metro, checks what it
// contains, and compiles it to Hermes bytecode. It needs no native SDK.
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCE =
  /^(dev|test|bench)\/|\.test\.js$|node_modules\/(react-native-web|react-dom)\//;

const runCommand = (executable, args) =>
  execFileSync(executable, args, {stdio: ['ignore', 'ignore', 'inherit']});

const assertReleaseSources = sourceMapPath => {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The release bundle contains ${forbiddenSources.join(', ')}`,
    );
  }
};

const buildBundle = platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertReleaseSources(`${bundlePath}.map`);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`,
  );
};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['android', 'ios'].forEach(buildBundle);
