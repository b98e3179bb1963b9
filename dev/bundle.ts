import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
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

const isDevelopmentOnly = (source: string) =>
  /^(dev|test|bench|server)[\\/]/.test(path.relative(ROOT, source));

for (const platform of ['ios', 'android']) {
  const folder = path.join(ROOT, 'build/bundles', platform);
  const bundle = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });

  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${folder}`,
    ],
    { cwd: ROOT },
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
}
