import { expect, test } from '@playwright/test';

import { getControl, pressControls } from './support/controls';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'Learn').click({ timeout: 60_000 });
});

test('every page of Rules opens offline and fits 360 dp', async ({ page, context }) => {
  await context.setOffline(true);
  await pressControls(page, /^Rules,/);

  for (let pageNumber = 1; pageNumber <= 10; pageNumber += 1) {
    const caption = page.getByText(`Page ${pageNumber} of 10`);
    await expect(caption).toBeVisible();
    const overflowWidth = await caption.evaluate((element) => {
      const scrollView = element.closest('[tabindex="0"]');
      return scrollView && scrollView.scrollWidth - scrollView.clientWidth;
    });
    expect(overflowWidth).toBe(0);
    await pressControls(page, /^(Next|Done)$/);
  }
});

test('a search result scrolls to its section', async ({ page }) => {
  await pressControls(page, /^Rules,/);
  await getControl(page, 'Search the rules').fill('UNANSWERED');

  await pressControls(page, /^Leaving a bet unanswered/);

  await expect(page.getByText(/^Starting the next lance counts/)).toBeInViewport({ ratio: 1 });
});

test('Who wins? shows all four lances after eight taps, without scrolling', async ({ page }) => {
  await pressControls(page, /^Who wins\?/);

  const rankNames = ['rey', 'rey', '7', 'as', 'rey', 'caballo', 'caballo', 'as'];
  await pressControls(page, ...rankNames.map((rankName) => `Add ${rankName}`));

  for (const result of [/^Grande: Mano/, /^Chica: Mano/, /^Pares: Mano/, /^Juego: Second/]) {
    await expect(getControl(page, result)).toBeInViewport({ ratio: 1 });
  }
});
