import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const places = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  const path = process.env.CHROMIUM_PATH || [...places, MAC_CHROME].find(existsSync);
  if (!path) throw new Error('Browser tests need Chromium: put it on PATH or set CHROMIUM_PATH.');
  return path;
}

/** A browser that can reach only this machine, and whose camera plays the MJPEG file `clipFile`. */
export const chromiumOptions = (clipFile: string): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${clipFile}`,
  ],
});
