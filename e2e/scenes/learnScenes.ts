// The states of the learn screens.
import type { Rank } from '@/domain/cards';

import { getControl, matchPrefix } from '../support/controls';
import type { Scene, SceneContext } from './scene';

/** Captures every page of the open document, from the first. */
async function capturePages({ page, t, press, capture }: SceneContext): Promise<void> {
  await getControl(page, t('learn.reader.next')).waitFor();
  for (let pageNumber = 1; ; pageNumber += 1) {
    await capture(`page-${String(pageNumber).padStart(2, '0')}`);
    if (await getControl(page, t('common.done')).isVisible()) return;
    await press(t('learn.reader.next'));
  }
}

async function enterRanks({ t, press }: SceneContext, ranks: Rank[]): Promise<void> {
  await press(
    ...ranks.map((rank) => t('learn.comparer.addCard', { rank: t(`learn.ranks.${rank}`) })),
  );
}

export const learnScenes: Scene[] = [
  {
    name: 'learn-guide',
    async run(context) {
      const { t, press, capture } = context;
      await press(t('learn.title'));
      await capture('home');
      await press(matchPrefix(t('learn.documents.guide')));
      await capturePages(context);
      await press(t('learn.reader.previousPage'), t('common.back'));
      await capture('home-in-progress');
    },
  },
  {
    name: 'learn-rules',
    async run(context) {
      const { page, t, press, capture } = context;
      await press(t('learn.title'), matchPrefix(t('learn.documents.rules')));
      await capturePages(context);
      await getControl(page, t('learn.reader.search')).fill('renuncio');
      await capture('no-results');
      await getControl(page, t('learn.reader.search')).fill('ordago');
      await capture('results');
      await press(/^Órdago,/);
      await capture('opened-result');
      await press(t('learn.reader.contents'));
      await capture('contents');
    },
  },
  {
    name: 'learn-signals',
    async run(context) {
      const { t, press } = context;
      await press(t('learn.title'), matchPrefix(t('learn.documents.signals')));
      await capturePages(context);
    },
  },
  {
    name: 'learn-comparer',
    async run(context) {
      const { t, press, capture } = context;
      await press(t('learn.title'), matchPrefix(t('learn.comparer.title')));
      await capture('empty');
      await enterRanks(context, [12, 3, 12, 7, 12, 11, 10, 1]);
      await capture('two-hands');
      await enterRanks(context, [12, 6, 6, 4, 11, 11, 7, 5]);
      await capture('four-hands');
    },
  },
  {
    name: 'learn-practice',
    async run({ t, press, capture }) {
      await press(t('learn.title'), matchPrefix(t('learn.practice.title')));
      await capture('question');
      await press(matchPrefix(`${t('learn.seats.0')}:`));
      await capture('answer');
    },
  },
];
