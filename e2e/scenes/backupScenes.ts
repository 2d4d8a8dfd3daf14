// The states of the backup screens.
import { pickFile } from '../support/backup';
import { getControl, matchPrefix } from '../support/controls';
import type { Scene } from './scene';

const VERSION_1_PATH = 'test/fixtures/version1.db';

export const backupScenes: Scene[] = [
  {
    name: 'backup',
    sample: 'club',
    async run({ page, t, press, capture }) {
      await press(t('settings.title'), matchPrefix(t('backup.title')));
      await getControl(page, t('backup.exportAction')).waitFor();
      await capture('actions');
      await press(t('backup.exportAction'));
      await capture('export');
      await press(t('common.cancel'));

      const buffer = Buffer.from('name,vacas');
      await pickFile(page, t('backup.importAction'), {
        name: 'a.csv',
        mimeType: 'text/csv',
        buffer,
      });
      await page.getByText(t('backup.failures.notBackup.title')).waitFor();
      await capture('refused');

      await pickFile(page, t('backup.chooseAnother'), VERSION_1_PATH);
      await page.getByText(t('backup.summary.title')).waitFor();
      await capture('summary');

      await page.evaluate(() => (globalThis.databaseFault = 'stall'));
      await press(t('backup.importConfirm'));
      await capture('progress');
      await page.evaluate(() => (globalThis.databaseFault = undefined));
      await page.getByText(t('backup.summary.importedTitle')).waitFor();
      await capture('imported');

      await press(t('common.done'));
      await pickFile(page, t('backup.importAction'), VERSION_1_PATH);
      await page.getByText(t('backup.summary.nothingTitle')).waitFor();
      await capture('nothing');
    },
  },
];
