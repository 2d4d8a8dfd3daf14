import { expect, test } from '@playwright/test';

import { getControl, pressControls } from './support/controls';
import { getMatchCards, swipeLeft } from './support/history';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample=club');
  await pressControls(page, 'History');
});

test('a swipe deletes a match for good', async ({ page }) => {
  const newestCard = getMatchCards(page).first();
  const deletedLabel = await newestCard.getAttribute('aria-label');

  await swipeLeft(page, newestCard);
  await pressControls(page, 'Delete match', 'Delete');
  await expect(page.getByText('Match deleted')).toBeVisible();
  await page.reload();
  await pressControls(page, 'History');

  await expect(newestCard).toBeVisible();
  await expect(getControl(page, deletedLabel)).toHaveCount(0);
});

test('a row that was swiped open is closed when it is reused for another match', async ({
  page,
}) => {
  const swipedLabel = await getMatchCards(page).first().getAttribute('aria-label');
  const closedLeft = (await getMatchCards(page).first().boundingBox()).x;
  const listCardLefts = () =>
    getMatchCards(page).evaluateAll((cards) => [
      ...new Set(cards.map((card) => Math.round(card.getBoundingClientRect().x))),
    ]);
  await swipeLeft(page, getControl(page, swipedLabel));
  await expect.poll(listCardLefts).toHaveLength(2);

  await page.mouse.wheel(0, 1500);

  await expect(getControl(page, swipedLabel)).toHaveCount(0);
  await expect.poll(listCardLefts).toEqual([closedLeft]);
  await expect(getMatchCards(page).and(page.locator(':disabled'))).toHaveCount(0);
});

test('the notes keep the focus through an autosave and survive a reload', async ({ page }) => {
  await getMatchCards(page).nth(1).click();
  await getControl(page, 'Notes').click();

  await page.keyboard.type('Dos');
  await page.waitForTimeout(1500);
  await page.keyboard.type(' reyes');
  await page.waitForTimeout(1500);
  await page.reload();
  await pressControls(page, 'History');
  await getMatchCards(page).nth(1).click();

  await expect(getControl(page, 'Notes')).toHaveValue('Dos reyes');
});
