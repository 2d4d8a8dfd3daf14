import { expect, test } from '@playwright/test';

import { exportBackup, importBackup } from './support/backup';
import { readSeasonTables, recordSeason } from './support/season';

// Tall enough for the virtualised lists to render every row.
test.use({ viewport: { width: 390, height: 2400 } });

test('a full season has the same tables after export and import into a fresh profile', async ({
  browser,
  page,
}) => {
  const backupPath = test.info().outputPath('season.db');
  await page.goto('/');
  await recordSeason(page);
  const expectedTables = await readSeasonTables(page);
  expect(expectedTables.players).toHaveLength(10);
  expect(expectedTables.fixtures).toHaveLength(10);
  expect(expectedTables.pairs).toEqual([
    '1. Ane & Luis: played 4, won 4, lost 0, vaca difference +8, 100% won',
    '2. Jon & Marta: played 4, won 3, lost 1, vaca difference +4, 75% won',
    '3. Iker & Nerea: played 4, won 2, lost 2, vaca difference 0, 50% won',
    '4. Begoña & Paco: played 4, won 1, lost 3, vaca difference −4, 25% won',
    '5. Álvaro & Zoe: played 4, won 0, lost 4, vaca difference −8, 0% won',
  ]);

  await exportBackup(page, backupPath);
  const freshPage = await browser.newPage();
  await freshPage.goto('/');
  await importBackup(freshPage, backupPath);

  expect(await readSeasonTables(freshPage)).toEqual(expectedTables);
  await freshPage.close();
});
