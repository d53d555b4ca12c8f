import type {LaunchOptions} from '@playwright/test';
import {findChromium} from '../../../tools/checks/chromium.mjs';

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
