// The states of the player and league screens.
import { getControl, matchPrefix } from '../support/controls';
import type { Scene, SceneContext } from './scene';

const LEAGUE_CARD = /^(Liga de invierno|Campeonato de invierno)/;

/** Presses the first team's key for `vacasA` and the second team's for `vacasB`. */
async function chooseVacas(
  { page, t }: SceneContext,
  vacasA: number,
  vacasB: number,
): Promise<void> {
  const getKeys = (count: number): ReturnType<typeof getControl> =>
    getControl(page, matchPrefix(t('match.vacas', { count })));
  await getKeys(vacasA).first().click();
  await getKeys(vacasB).last().click();
}

async function runSeason(context: SceneContext): Promise<void> {
  const { t, press, capture } = context;
  await press(t('leagues.title'));
  await capture('list');
  await press(LEAGUE_CARD);
  await capture('standings');
  await press(t('leagues.views.pairs'));
  await capture('pairs');
  await press(t('leagues.views.fixtures'), t('leagues.fixtures.create'), t('leagues.pairing.draw'));
  await press(matchPrefix(t('leagues.pairing.unpair', { name: '' })));
  await capture('pairing');
  await press(t('leagues.pairing.generate'), matchPrefix(`${t('leagues.result.title')}: `));
  await chooseVacas(context, 3, 3);
  await capture('result-draw');
  await chooseVacas(context, 3, 1);
  await press(t('leagues.result.save'));
  await capture('fixtures');
}

export const leagueScenes: Scene[] = [
  {
    name: 'roster-empty',
    async run({ page, t, press, capture }) {
      await press(t('players.title'));
      await capture('players');
      await press(t('leagues.title'));
      await capture('leagues');
      await press(t('leagues.newLeague'));
      await getControl(page, t('leagues.form.name')).fill('Los jueves');
      await getControl(page, t('leagues.form.search')).fill('Ane');
      await getControl(page, t('leagues.form.search')).press('Enter');
      await getControl(page, t('leagues.form.search')).fill('An');
      await capture('league-form');
      await press(t('leagues.form.create'));
      await capture('few-members');
      await press(t('leagues.views.fixtures'));
      await capture('no-fixtures');
    },
  },
  {
    name: 'roster-players',
    sample: 'club',
    async run({ page, t, press, capture }) {
      await press(t('players.title'));
      await capture('list');
      await press(/^Ane(,|$)/);
      await capture('profile');
      await press(t('common.moreOptions'), t('players.delete'));
      await capture('archive');
      await press(t('players.removal.archive'));
      await getControl(page, t('players.search')).fill('Xabi');
      await capture('no-results');
      await press(t('players.addPlayer'));
      await getControl(page, t('players.name')).fill('ane');
      await capture('archived-name');
    },
  },
  {
    name: 'league-season',
    sample: 'club',
    async run(context) {
      const { page, t, press, capture } = context;
      await runSeason(context);
      await press(/ 3–1 /);
      await capture('recorded-detail');
      await press(t('common.back'));
      await press(matchPrefix(`${t('leagues.fixtures.play')}: `), t('play.setup.start'));
      await getControl(page, t('play.board.ordago')).waitFor();
      await press(t('common.back'), matchPrefix(`${t('leagues.fixtures.play')}: `));
      await press(t('play.setup.start'));
      await capture('match-conflict');
      await press(t('common.cancel'), t('common.back'), t('common.moreOptions'), t('leagues.edit'));
      // The draw is random, and six removals leave no fixture with four members.
      await press('Ane', 'Iker', 'Jon', 'José', 'Marta', 'Nerea', t('common.save'));
      await capture('remove-members');
      await press(t('leagues.form.remove'));
      await capture('on-hold');
      await press(t('leagues.views.players'));
      await capture('former-members');
    },
  },
  {
    name: 'league-long-names',
    sample: 'longNames',
    async run(context) {
      const { page, t, press, capture } = context;
      await runSeason(context);
      await press(t('leagues.views.players'), /^1\. /);
      await capture('profile');
      await press(t('common.back'), t('leagues.result.title'));
      await press(t('play.lineup.addPlayerTo', { team: t('match.team.A') }));
      await press(/^\p{L}+ Goikoetxea/u, t('common.done'));
      await getControl(page, t('match.vacasToWin')).selectOption({ label: '9' });
      await press(t('leagues.result.save'));
      await capture('result-incomplete');
      await press(t('common.back'));
      await capture('discard');
      await press(t('common.discard'), t('common.back'));
      await page.evaluate(() => (globalThis.databaseFault = 'stall'));
      await press(LEAGUE_CARD);
      await capture('loading');
      await page.evaluate(() => (globalThis.databaseFault = undefined));
      await press(t('common.back'));
      await page.evaluate(() => (globalThis.databaseFault = 'read'));
      await press(LEAGUE_CARD);
      await capture('failed');
    },
  },
];
