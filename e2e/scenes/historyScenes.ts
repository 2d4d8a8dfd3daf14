// The states of History, Match Detail and Settings.
import type { Locator, Page } from '@playwright/test';

import { getControl } from '../support/controls';
import { getMatchCards, swipeLeft } from '../support/history';
import type { Scene } from './scene';

/** In the sample seasons, the third newest match is abandoned. */
const ABANDONED_MATCH_INDEX = 2;

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function setDatabaseFault(page: Page, fault: typeof databaseFault): Promise<void> {
  await page.evaluate((value) => (globalThis.databaseFault = value), fault);
}

export const historyScenes: Scene[] = [
  {
    name: 'history-empty',
    async run({ page, t, press, capture }) {
      await setDatabaseFault(page, 'read');
      await press(t('history.title'));
      await capture('failed');
      await setDatabaseFault(page, undefined);
      await press(t('common.retry'));
      await capture('list');
    },
  },
  {
    name: 'history',
    sample: 'club',
    async run({ page, t, press, capture }) {
      await press(t('history.title'));
      await capture('list');
      await swipeLeft(page, getMatchCards(page).first());
      await capture('swiped');
      await press(t('history.deletion.action'));
      await capture('delete');
      await press(t('common.cancel'));
      await getMatchCards(page).first().click();
      await capture('detail');
      await page.context().setOffline(true);
      await press(t('history.map.show'));
      await page.getByText(t('history.map.failed')).waitFor();
      await capture('map-offline');
      await page.context().setOffline(false);
      await press(t('history.map.show'));
      await scrollToTop(getControl(page, t('history.map.label')));
      await capture('map');
      await scrollToTop(page.getByRole('heading', { name: t('match.actions') }));
      await capture('log');
    },
  },
  {
    name: 'history-long-names',
    sample: 'longNames',
    async run({ page, t, press, capture }) {
      await press(t('history.title'));
      await capture('list');
      await getMatchCards(page).nth(ABANDONED_MATCH_INDEX).click();
      await capture('abandoned');
      await press(t('common.back'));
      await getMatchCards(page).first().click();
      await capture('detail');
      await press(t('common.moreOptions'), t('match.renameTeams'));
      await capture('rename');
    },
  },
  {
    name: 'settings',
    locationPermission: 'denied',
    async run({ page, t, press, capture }) {
      const getPageLabel = (textKey: 'about' | 'privacy'): string =>
        `${t(`settings.${textKey}.title`)}, ${t(`settings.${textKey}.hint`)}`;
      await press(t('settings.title'));
      await capture('list');
      await getControl(page, getPageLabel('about')).scrollIntoViewIfNeeded();
      await capture('location-denied');
      await press(getPageLabel('privacy'));
      await capture('privacy');
      await press(t('common.back'), getPageLabel('about'));
      await capture('about');
    },
  },
];
