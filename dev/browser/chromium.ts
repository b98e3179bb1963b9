import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell is the same browser without its windows, and a good deal lighter.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const findChromium = () => {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => path.join(folder, name))).find(
      existsSync,
    );

  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Put it there, or set CHROMIUM_PATH.',
    );
  }
  return found;
};

/** Headless, with a made-up camera and microphone. */
export const launchChromium = (moreArgs: string[] = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--font-render-hinting=none',
      ...moreArgs,
    ],
  });
