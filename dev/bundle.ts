import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 5;
const HERMES_FOLDERS: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);

interface NativeLibrary {
  name: string;
  platforms: Record<string, object | null>;
}

const isDevelopmentOnly = (source: string) =>
  /^(dev|test|bench|server)[\\/]/.test(path.relative(ROOT, source));

const reactNative = (...words: string[]) =>
  execFileSync('npx', ['react-native', ...words], {
    cwd: ROOT,
    encoding: 'utf8',
  });

const checkAutolinking = () => {
  const libraries: NativeLibrary[] = Object.values(
    JSON.parse(reactNative('config')).dependencies,
  );

  for (const { name, platforms } of libraries) {
    const missing = PLATFORMS.find(platform => !platforms[platform]);
    if (missing) {
      throw new Error(`${name} doesn't link on ${missing}`);
    }
  }
  console.log(`autolinking: ${libraries.length} native libraries`);
};

const checkCodegen = () => {
  reactNative('codegen', '--platform=all', '--outputPath=build/codegen');
  console.log('codegen: written to build/codegen');
};

const checkRelease = (platform: string) => {
  const folder = path.join(ROOT, 'build/bundles', platform);
  const bundle = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );
  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundle}.hbc`,
    bundle,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const strays = sources.filter(isDevelopmentOnly);
  const megabytes = statSync(bundle).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} modules`,
  );

  if (strays.length > 0) {
    throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  }
  if (megabytes > MAX_MEGABYTES) {
    throw new Error(`The ${platform} release is over ${MAX_MEGABYTES} MB`);
  }
};

checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkRelease);
