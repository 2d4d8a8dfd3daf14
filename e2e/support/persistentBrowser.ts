// A Chromium with a profile on disk, which a flow can kill as a force-quit kills an app.
import { chromium, type Page } from '@playwright/test';

import { launchOptions, PREVIEW_URL } from './chromium';

export interface PersistentBrowser {
  page: Page;
  /** Sends SIGKILL to all of the browser's processes, so that none can flush or clean up. */
  kill(): Promise<void>;
}

export async function launchPersistentBrowser(
  profileDirectory: string,
): Promise<PersistentBrowser> {
  const context = await chromium.launchPersistentContext(profileDirectory, launchOptions);
  const page = await context.newPage();
  await page.goto(PREVIEW_URL);
  const session = await context.browser()?.newBrowserCDPSession();
  const { processInfo = [] } = (await session?.send('SystemInfo.getProcessInfo')) ?? {};
  const browserProcess = processInfo.find(({ type }) => type === 'browser');
  if (!browserProcess) throw new Error('SystemInfo.getProcessInfo lists no browser process');

  return {
    page,
    async kill() {
      const closed = context.waitForEvent('close');
      // Playwright starts the browser as the leader of its own process group.
      process.kill(-browserProcess.id, 'SIGKILL');
      await closed;
    },
  };
}
