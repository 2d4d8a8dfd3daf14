import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { MAX_BACKUP_BYTES } from '@/domain/backup';

import { createTestConnection, dumpTables } from '../test/sqlJsConnection';
import { exportBackup, importBackup, openBackup, pickFile } from './support/backup';
import { getControl, pressControls } from './support/controls';

const VERSION_1_PATH = 'test/fixtures/version1.db';

async function readTables(filePath) {
  return dumpTables(await createTestConnection(new Uint8Array(readFileSync(filePath))));
}

test('an imported file survives a relaunch and is exported with equal data', async ({ page }) => {
  const exportPath = test.info().outputPath('renamed.txt');
  await page.goto('/');
  await importBackup(page, VERSION_1_PATH);
  await page.reload();

  await exportBackup(page, exportPath);

  expect(await readTables(exportPath)).toEqual(await readTables(VERSION_1_PATH));
});

test("a phone's own export has nothing to add to it", async ({ page }) => {
  const exportPath = test.info().outputPath('renamed.txt');
  await page.goto('/?sample=club');
  await exportBackup(page, exportPath);

  await openBackup(page);
  await pickFile(page, 'Import a backup', exportPath);

  await expect(page.getByText('24 matches are already on this phone')).toBeVisible();
  await expect(getControl(page, 'Import')).toBeHidden();
});

test('each bad file is refused with its cause, and a good one then imports', async ({ page }) => {
  const readVersion1 = () => readFileSync(VERSION_1_PATH);
  const cases = [
    ['This file is empty', Buffer.alloc(0)],
    ['This is not a Duples backup', Buffer.from('name,vacas\nAne,3\n')],
    ['This backup is incomplete', readVersion1().subarray(0, 10_000)],
    ['This backup is from a newer version', readVersion1().fill(99, 63, 64)],
    ['This backup is damaged', readVersion1().fill(255, 8192, 12_288)],
    ['This file is too large', readVersion1(), MAX_BACKUP_BYTES + 1],
  ];
  await page.goto('/');
  await openBackup(page);

  for (const [index, [expectedMessage, bytes, sizeBytes = bytes.length]] of cases.entries()) {
    const filePath = test.info().outputPath(`${index}.db`);
    writeFileSync(filePath, bytes);
    truncateSync(filePath, sizeBytes);
    await pickFile(page, 'Import a backup', filePath);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await pressControls(page, 'Cancel');
    await expect(getControl(page, '0 matches')).toBeVisible();
  }

  await pickFile(page, 'Import a backup', VERSION_1_PATH);
  await pressControls(page, 'Import', 'Done');
  await expect(getControl(page, '5 matches')).toBeVisible();
});
