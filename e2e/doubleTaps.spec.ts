import { expect, test } from '@playwright/test';

import { getControl, pressControls } from './support/controls';

const TAP_INTERVAL_MS = 120;

/** Taps twice at one point, `xFraction` of the way across the control. */
async function doubleTapControl(page, label, xFraction = 0.5) {
  const control = getControl(page, label).first();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.dblclick(x + width * xFraction, y + height / 2, { delay: TAP_INTERVAL_MS / 2 });
}

async function expectLogEntryCount(page, expectedCount) {
  await pressControls(page, 'Actions');
  await expect(getControl(page, 'Done')).toBeVisible();
  await expect(getControl(page, /^\d+:\d\d, /)).toHaveCount(expectedCount);
}

test.use({ viewport: { width: 360, height: 640 } });

test('a double tap on a key of a sheet counts once', async ({ page }) => {
  await page.goto('/');
  await pressControls(page, 'New match', 'Start', 'Grande');

  await doubleTapControl(page, 'Add 2 to Team A, Grande');

  await expectLogEntryCount(page, 1);
});

test('a double tap on a button of a dialog does not reach the keys beneath', async ({ page }) => {
  await page.goto('/');
  await pressControls(page, 'New match', 'Start', 'More options', 'Notes');

  await doubleTapControl(page, 'Done');

  await expectLogEntryCount(page, 0);
});

test('a double tap on Play again starts at 0–0', async ({ page }) => {
  await page.goto('/?sample=club');

  await doubleTapControl(page, /^Play again/, 0.35);

  await expectLogEntryCount(page, 0);
});

test('a double tap in the player picker picks one player', async ({ page }) => {
  await page.goto('/?sample=club');
  await pressControls(page, 'New match', 'Add player to Team A');

  await doubleTapControl(page, 'Ane');

  await pressControls(page, 'Done');
  await expect(getControl(page, /^Remove /)).toHaveCount(1);
});
