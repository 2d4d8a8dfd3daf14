// How the flows launch Chromium and where the preview is served.
import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  // No host but localhost resolves, so no flow can reach a real tile server.
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
};
