import { expect, test } from '@playwright/test';

import { getControl, pressControls } from './support/controls';
import { createLeague, readLabels } from './support/season';

test('a new league gets standings from a live match, with no request beyond the origin', async ({
  baseURL,
  context,
  page,
}) => {
  const requestOrigins = new Set();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  const playerNames = ['Zoe', 'Álvaro', 'Jon', 'Marta'];
  await page.goto('/');
  await createLeague(page, 'Los jueves', playerNames);

  await pressControls(page, 'New league match', 'Add player to Team A', ...playerNames, 'Start');
  for (const winner of ['Team A', 'Team B', 'Team A', 'Team A']) {
    await pressControls(page, 'ÓRDAGO', `${winner} won the órdago`);
  }
  await pressControls(page, 'Done');
  await getControl(page, /won by Team A/).waitFor();
  await pressControls(page, 'Leagues', 'Los jueves, 4 players · 1 match');

  expect(await readLabels(page, /^\d+\. /)).toEqual([
    '1. Álvaro: played 1, won 1, lost 0, vaca difference +2, 100% won',
    '1. Zoe: played 1, won 1, lost 0, vaca difference +2, 100% won',
    '3. Jon: played 1, won 0, lost 1, vaca difference −2, 0% won',
    '3. Marta: played 1, won 0, lost 1, vaca difference −2, 0% won',
  ]);
  expect([...requestOrigins]).toEqual([new URL(baseURL).origin]);
});
