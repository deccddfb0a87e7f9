import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY, exitWithMessage, PROJECT_DIRECTORY } from './environment.mts';

type PhonePlatform = 'android' | 'ios';

interface ReactNativeConfig {
  project: Record<PhonePlatform, object | null>;
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> }>;
}

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'phone-build');
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|node_modules\/(react-native-web|react-dom))\//;
const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const runReactNativeCli = (args: string[]): string => {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  return status === 0
    ? stdout
    : exitWithMessage(`${stdout}react-native ${args[0]}: status=${status}`);
};

const checkAutolinking = () => {
  const { project, dependencies }: ReactNativeConfig = JSON.parse(runReactNativeCli(['config']));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      exitWithMessage(`react-native config found no project for platform=${platform}`);
    }
    const unlinkedNames = Object.entries(dependencies)
      .filter(([, dependency]) => !dependency.platforms[platform])
      .map(([name]) => name);
    if (unlinkedNames.length > 0) {
      exitWithMessage(`not linked for platform=${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`${Object.keys(dependencies).length} native libraries link on both platforms.`);
};

const createBundle = (platform: PhonePlatform): string => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
};

const checkBundleSources = (bundlePath: string) => {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const relativePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  if (!relativePaths.includes('App.tsx')) {
    exitWithMessage(`the source map of ${bundlePath} does not list App.tsx`);
  }
  const forbiddenPaths = relativePaths.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    exitWithMessage(`${bundlePath} holds development code: ${forbiddenPaths.join(', ')}`);
  }
};

const compileBytecode = (bundlePath: string) => {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`Not compiled to bytecode: hermesc has no Linux build for ${process.arch}.`);
    return;
  }
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
  );
  const args = ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath];
  execFileSync(hermescPath, args, { stdio: 'inherit' });
  console.log(`${path.basename(bundlePath)} compiles to Hermes bytecode.`);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  const bundlePath = createBundle(platform);
  checkBundleSources(bundlePath);
  console.log(`${path.basename(bundlePath)} holds no development code.`);
  compileBytecode(bundlePath);
}
