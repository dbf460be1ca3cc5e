/** Builds the release bundle and Hermes bytecode of both platforms into build/. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevelopmentModules} from './findDevelopmentModules';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build';
const BYTES_PER_MEGABYTE = 1e6;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (!binaryPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return path.join('node_modules/hermes-compiler/hermesc', binaryPath);
}

function bundlePlatform(platform: string): void {
  const assetDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = `${assetDirectory}.js`;
  const sourceMapPath = `${assetDirectory}.js.map`;
  const bytecodePath = `${assetDirectory}.hbc`;
  rmSync(assetDirectory, {recursive: true, force: true});
  mkdirSync(assetDirectory, {recursive: true});

  // The native builds do not minify either: hermesc optimises the source itself.
  const bundleOptions = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': assetDirectory,
  };
  const bundleArguments = Object.entries(bundleOptions).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...bundleArguments],
    {stdio: 'inherit'},
  );

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = findDevelopmentModules(sources, process.cwd());
  if (developmentModules.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${developmentModules.join(', ')}`,
    );
  }

  execFileSync(
    getHermescPath(),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(2)} MB`);
}

PLATFORMS.forEach(bundlePlatform);
