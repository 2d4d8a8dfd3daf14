import { expect, test } from '@playwright/test';

import { getControl, pressControls } from './support/controls';
import { launchPersistentBrowser } from './support/persistentBrowser';

const getPanel = (page, team) => getControl(page, new RegExp(`^${team}: \\d`));

test('a match survives a killed browser after 12 actions and is played to the end', async () => {
  const profileDirectory = test.info().outputPath('profile');
  const firstRun = await launchPersistentBrowser(profileDirectory);
  await pressControls(firstRun.page, 'New match', 'Start');
  for (let round = 0; round < 6; round += 1) {
    await pressControls(firstRun.page, 'Add 5 to Team A', 'Add 3 to Team B');
  }
  await expect(getControl(firstRun.page, 'Team B: 18 stones, 0 vacas')).toBeVisible();

  await firstRun.kill();
  const { page, kill } = await launchPersistentBrowser(profileDirectory);

  await pressControls(page, 'Resume', 'Actions');
  await expect(getControl(page, /^\d+:\d\d, Team/)).toHaveCount(12);
  await pressControls(page, 'Done');
  await expect(getControl(page, 'Team A: 30 stones, 0 vacas')).toBeVisible();
  await pressControls(page, 'Add 5 to Team A', 'Add 5 to Team A');
  await expect(getControl(page, 'Team A: 0 stones, 1 vaca')).toBeVisible();
  await pressControls(page, 'ÓRDAGO', 'Team A won the órdago', 'ÓRDAGO', 'Team A won the órdago');
  await expect(page.getByText('Team A win')).toBeVisible();
  await expect(page.getByText('40–18')).toBeVisible();
  await kill();
});

test('a league match offers only members and asks about the match in progress', async ({
  page,
}) => {
  await page.goto('/?sample=club');
  await pressControls(page, 'New match', 'Start', 'Add 5 to Team A', 'Back');
  await pressControls(page, 'Leagues', /^Fiestas/, 'New league match', 'Add player to Team A');
  const members = getControl(
    page,
    /^(Ane|Luis|Marta|Jon|Iker|Nerea|Begoña|Paco|Álvaro|José|Maite|Zoe)$/,
  );
  await expect(members).toHaveCount(8);
  for (let slot = 0; slot < 4; slot += 1) await members.first().click();

  await pressControls(page, 'Start', 'Abandon it and start');

  await expect(getPanel(page, 'Team A')).toHaveAttribute('aria-label', 'Team A: 0 stones, 0 vacas');
});

for (const [width, height] of [
  [360, 640],
  [390, 844],
  [640, 360],
  [820, 1180],
]) {
  test(`every Scoreboard control is on screen at ${width} × ${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await page.goto('/');

    await pressControls(page, 'New match', 'Start');

    await expect(getPanel(page, 'Team A')).toBeInViewport({ ratio: 1 });
    for (const control of await getControl(page, /./).all()) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
  });
}
