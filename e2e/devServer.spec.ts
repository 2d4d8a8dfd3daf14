import { spawn } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { PREVIEW_PORT } from './support/chromium';
import { getControl, pressControls } from './support/controls';

const DEV_SERVER_PORT = PREVIEW_PORT + 100;
const BUNDLE_TIMEOUT_MS = 240_000;

test('`npm run dev` serves an app that saves a score', async ({ page }) => {
  const server = spawn('npm', ['run', 'dev', '--', '--port', `${DEV_SERVER_PORT}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, CI: 'true', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  try {
    const url = `http://localhost:${DEV_SERVER_PORT}`;
    await expect(() => page.request.get(`${url}/status`)).toPass({ timeout: BUNDLE_TIMEOUT_MS });
    await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
    await getControl(page, 'New match').click({ timeout: BUNDLE_TIMEOUT_MS });
    await pressControls(page, 'Start', 'Count hand', 'Add 1 to Team A, Grande', 'Close');

    await expect(getControl(page, 'Team A: 1 stone, 0 vacas')).toBeVisible();
    expect(errors).toEqual([]);
  } finally {
    process.kill(-server.pid, 'SIGTERM');
  }
});
