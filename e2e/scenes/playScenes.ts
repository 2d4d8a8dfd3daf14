// The states of Play, Match Setup, the Scoreboard, End and start-up.
import { getControl, matchPrefix } from '../support/controls';
import type { Scene, SceneContext } from './scene';

const TEAM_A = 'Los Primos';
const TEAM_B = 'La Peña';

function createKeyLabels({ t }: SceneContext, team: string, amounts: number[]): string[] {
  return amounts.map((stones) => t('play.board.add', { stones, team }));
}

async function setUpMatch({ page, t, press, capture }: SceneContext): Promise<void> {
  await capture('home');
  await press(t('play.newMatch'));
  await getControl(page, t('match.team.A')).fill(TEAM_A);
  await getControl(page, t('match.team.B')).fill(TEAM_B);
  await press(t('play.lineup.addPlayerTo', { team: t('match.team.A') }), 'Ane');
  await capture('player-picker');
  await press('Luis', 'Marta', 'Jon');
  await capture('setup');
  await press(t('play.setup.start'));
}

async function playMatch(context: SceneContext): Promise<void> {
  const { t, press, capture } = context;
  const winOrdago = (team: string): Promise<void> =>
    press(t('play.board.ordago'), t('play.board.ordagoWinner', { team }));
  const getCountKey = (stones: number, team: string, lance: string): string =>
    `${t('play.board.add', { stones, team })}, ${lance}`;

  await setUpMatch(context);
  await capture('first-hand');
  await press(t('play.board.dismissHint'), t('common.moreOptions'));
  await capture('menu');
  await press(t('play.mano.menu'));
  await capture('mano');
  await press('Jon', 'Luis');
  await winOrdago(TEAM_B);
  await press(...createKeyLabels(context, TEAM_A, [5, 5, 5, 5, 5, 2]));
  await press(...createKeyLabels(context, TEAM_B, [5, 5, 5, 5, 1, 2]), t('play.board.undo'));
  await press(...['Chica', 'Pares'].map((lance) => t('play.board.envidoOn', { lance })));
  await context.page.getByText(t('match.vacaFor', { team: TEAM_B })).waitFor({ state: 'hidden' });
  await capture('scoreboard');
  await press('Juego/Punto');
  await capture('lance');
  await press(getCountKey(1, TEAM_B, t('match.log.betRefused', { lance: 'Juego/Punto' })));
  await press(t('play.board.countHand'));
  await capture('count-grande');
  await press(getCountKey(1, TEAM_A, 'Grande'), getCountKey(2, TEAM_B, 'Chica'));
  await capture('count-pares');
  await press(getCountKey(7, TEAM_A, 'Pares'));
  await capture('count-juego-refused');
  await press(getCountKey(5, TEAM_B, 'Juego'));
  await capture('adentro');
  await press(t('match.actions'));
  await capture('log');
  await press(t('common.done'), ...createKeyLabels(context, TEAM_A, [5]));
  await capture('vaca');
  await press(t('common.back'));
  await capture('resume');
  await press(t('play.resume'), t('play.board.ordago'));
  await capture('ordago');
  await press(t('play.board.ordagoWinner', { team: TEAM_A }));
  await winOrdago(TEAM_A);
  await context.page.getByText(t('match.vacaFor', { team: TEAM_A })).waitFor({ state: 'hidden' });
  await capture('end');
}

async function showLongNames({ page, t, press, capture }: SceneContext): Promise<void> {
  const openMenuItem = (label: string): Promise<void> => press(t('common.moreOptions'), label);
  await capture('home');
  await press(matchPrefix(t('play.playAgain')), t('play.board.dismissHint'));
  await openMenuItem(t('play.mano.menu'));
  await press(/Goikoetxea/);
  await capture('mano-next');
  await press(/Goikoetxea/);
  await capture('scoreboard');
  await press(t('play.board.envidoOn', { lance: 'Juego/Punto' }), 'Juego/Punto');
  await capture('lance');
  await page.keyboard.press('Escape');
  await openMenuItem(t('match.renameTeams'));
  await capture('rename');
  await press(t('common.cancel'));
  await openMenuItem(t('common.notes'));
  await capture('notes');
  await press(t('common.done'));
  await openMenuItem(t('play.board.abandon'));
  await capture('abandon');
  await press(t('common.cancel'), t('common.back'));
  await capture('resume');
}

async function showFirstLaunch({ page, t, press, capture }: SceneContext): Promise<void> {
  await capture('home');
  await press(t('play.newMatch'), t('play.setup.otherPoints'));
  await getControl(page, t('match.team.B')).fill(t('match.team.A'));
  await capture('setup-error');
  await getControl(page, t('match.team.B')).fill(TEAM_B);
  await press(t('play.setup.start'), t('match.actions'));
  await capture('log-empty');
  await press(t('common.done'));
  await page.evaluate(() => (globalThis.databaseFault = 'write'));
  await press(t('play.board.add', { stones: 1, team: TEAM_B }));
  await capture('save-failed');
}

export const playScenes: Scene[] = [
  { name: 'match', sample: 'club', run: playMatch },
  { name: 'match-long-names', sample: 'longNames', run: showLongNames },
  { name: 'first-launch', run: showFirstLaunch },
  {
    name: 'startup-unreadable',
    startupFault: 'unreadable',
    run: ({ capture }) => capture('error'),
  },
  { name: 'startup-newer', startupFault: 'newer', run: ({ capture }) => capture('error') },
];
