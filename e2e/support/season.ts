// Runs a league's season through the screens, in English.
import { expect, type Page } from '@playwright/test';

import { getControl, matchPrefix, pressControls } from './controls';

const SEASON_LEAGUE_NAME = 'Liga de invierno';

/** Strongest first. */
const SEASON_PAIRS = [
  ['Ane', 'Luis'],
  ['Jon', 'Marta'],
  ['Iker', 'Nerea'],
  ['Begoña', 'Paco'],
  ['Álvaro', 'Zoe'],
];

/** Starts on any tab and ends on League Detail. The players are typed in the form. */
export async function createLeague(page: Page, name: string, playerNames: string[]): Promise<void> {
  await pressControls(page, 'Leagues', 'New league');
  await getControl(page, 'League name').fill(name);
  const memberField = getControl(page, 'Search or type a new name');
  for (const playerName of playerNames) {
    await memberField.fill(playerName);
    await memberField.press('Enter');
  }
  await pressControls(page, 'Create league');
  await getControl(page, 'New league match').waitFor();
}

/**
 * Creates a league of 10 players in 5 pairs, and records all 10 fixtures: the stronger pair always
 * wins 3–1. Starts on any tab and ends on the Leagues tab.
 */
export async function recordSeason(page: Page): Promise<void> {
  const playerNames = SEASON_PAIRS.flat();
  const pairNames = SEASON_PAIRS.map((pair) => pair.join(' & '));
  const fixtureCount = (pairNames.length * (pairNames.length - 1)) / 2;
  await createLeague(page, SEASON_LEAGUE_NAME, playerNames);
  await pressControls(page, 'Fixtures', 'Create fixtures', ...playerNames, 'Generate fixtures');

  for (let playedCount = 1; playedCount <= fixtureCount; playedCount += 1) {
    const recordButton = getControl(page, /^Record a result: /).first();
    const label = await recordButton.getAttribute('aria-label');
    const [winners, losers] = pairNames.filter((pairName) => label?.includes(pairName));
    await recordButton.click();
    await pressControls(page, `3 vacas for ${winners}`, `1 vaca for ${losers}`, 'Save result');
    await expect(getControl(page, 'Save result')).toBeHidden();
    await expect(page.getByText(`${playedCount} of ${fixtureCount} played`)).toBeAttached();
  }
  await pressControls(page, 'Back');
}

/** The accessibility labels of the controls that match `pattern`, once there is one. */
export async function readLabels(page: Page, pattern: RegExp): Promise<(string | null)[]> {
  const controls = getControl(page, pattern);
  await controls.first().waitFor();
  return controls.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

/** The rows of the season's three views. Starts on any tab and ends on the Leagues tab. */
export async function readSeasonTables(
  page: Page,
): Promise<Record<'players' | 'pairs' | 'fixtures', (string | null)[]>> {
  await pressControls(page, 'Leagues', matchPrefix(SEASON_LEAGUE_NAME));
  const players = await readLabels(page, /^\d+\. [^&]+:/);
  await pressControls(page, 'Pairs');
  const pairs = await readLabels(page, /^\d+\. .+ & /);
  await pressControls(page, 'Fixtures');
  const fixtures = await readLabels(page, / \d–\d /);
  await pressControls(page, 'Back');
  return { players, pairs, fixtures };
}
