import { isLogConsistent } from '@/domain/logValidation';

import { readVersion1File } from '../../../test/testBackup';
import { createTestStorage } from '../../../test/testStorage';

async function openVersion1Database() {
  const { repositories } = await createTestStorage(readVersion1File());
  const matches = await repositories.history.listMatches({}, null);
  const states = await Promise.all(
    matches.map(({ id }) => repositories.matches.findMatchState(id)),
  );
  return { repositories, states: states.reverse() };
}

test('opens the settings, players and league', async () => {
  const { repositories } = await openVersion1Database();

  const players = await repositories.players.listPlayers();
  const [league] = await repositories.leagues.listLeagues();

  expect(await repositories.settings.getSettings()).toMatchObject({ theme: 'oled', voice: true });
  expect(players.map(({ name }) => name).join()).toBe('Ane,Begoña,Iker,Jon,Luis,Marta,Paco');
  expect(players.filter(({ archived }) => archived)).toMatchObject([{ name: 'Paco' }]);
  expect(league.name).toBe('Liga de invierno');
  expect(league.playerIds).toHaveLength(6);
});

test('opens every kind of past match', async () => {
  const { states } = await openVersion1Database();

  expect(states.map(({ match }) => match)).toMatchObject([
    {
      status: 'finished',
      winner: 'A',
      leagueName: 'Liga de invierno',
      location: { lat: 42.8125, lon: -1.6458, accuracyM: 12 },
      notes: 'Órdago a la grande con "dos reyes". Y coló 🎉',
    },
    { status: 'finished', winner: 'B', rematchOf: states[0].match.id },
    { source: 'recorded', vacasA: 1, vacasB: 3 },
    { status: 'abandoned', stonesA: 5, teamAPlayers: [{ name: 'Paco' }] },
  ]);
});

test('opens logs with every kind of action, which the rules still accept', async () => {
  const { states } = await openVersion1Database();

  const { actions } = states[0];
  const listValues = (key) => [...new Set(actions.flatMap((action) => action[key] ?? []))].sort();

  expect(listValues('kind').join()).toBe('bet,lance,mano,ordago,points,skip,undo');
  expect(listValues('reason').join()).toBe('award,bet_refused,count,punto,raise_refused');
  expect(actions.filter(({ undone }) => undone)).toMatchObject([{ seq: 8, delta: 5 }]);
  expect(states.filter((state) => !isLogConsistent(state.match, state.actions))).toEqual([]);
});

test('resumes the match in progress with its bet and mano', async () => {
  const { repositories } = await openVersion1Database();

  expect(await repositories.matches.findMatchInProgress()).toMatchObject({
    match: { teamAName: 'Nosotros', vacasA: 1, stonesB: 5 },
    hand: { manoSeat: 1, lances: { chica: { stake: 2 } } },
  });
});
