import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

export const BUILT_PREVIEW = path.join(ROOT, 'build/preview');

/** Builds the preview for journeys, screenshots and benchmarks. Jest wants it as a default export. */
export default function buildPreview() {
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      'dev/preview',
      '--outDir',
      BUILT_PREVIEW,
      '--emptyOutDir',
    ],
    {
      cwd: ROOT,
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
}
