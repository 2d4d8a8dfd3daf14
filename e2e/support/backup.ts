// Exports and imports a backup through the screens, in English.
import { expect, type Page } from '@playwright/test';

import { getControl, pressControls } from './controls';

/** Presses the control that opens the picker, and picks the file. */
export async function pickFile(
  page: Page,
  label: string,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControls(page, label),
  ]);
  await chooser.setFiles(file);
}

/** From any tab. */
export async function openBackup(page: Page): Promise<void> {
  await pressControls(page, 'Settings', /^Backup/);
}

async function returnToTab(page: Page): Promise<void> {
  await pressControls(page, 'Back');
  await getControl(page, /^Backup/).waitFor();
  await pressControls(page, 'Back');
  await getControl(page, 'Settings').waitFor();
}

/** Starts on any tab and returns to it. */
export async function exportBackup(page: Page, filePath: string): Promise<void> {
  await openBackup(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls(page, 'Export a backup', 'Export'),
  ]);
  await download.saveAs(filePath);
  await returnToTab(page);
}

/** Starts on any tab and returns to it. The file must have something to add. */
export async function importBackup(page: Page, filePath: string): Promise<void> {
  await openBackup(page);
  await pickFile(page, 'Import a backup', filePath);
  await pressControls(page, 'Import');
  await expect(page.getByRole('heading', { name: 'Backup imported' })).toBeVisible();
  await returnToTab(page);
}
