// Helpers that put leagues, fixtures and recorded results in a test database.
import type { Fixture } from '@/domain/fixture';
import type { SavedLineups } from '@/domain/lineup';
import type { MatchPlayer } from '@/domain/match';
import type { RecordedResult } from '@/domain/recordedResult';
import type { Pair } from '@/domain/roundRobin';

import { createPlayerChoices, createTestStorage, type TestStorage } from './testStorage';

export const FOUR_NAMES = ['Ane', 'Luis', 'Jon', 'Marta'];
export const SIX_NAMES = [...FOUR_NAMES, 'Iker', 'Nerea'];

export interface TestLeague extends TestStorage {
  leagueId: string;
  getPlayer(name: string): MatchPlayer;
  /** The first two names are team A. */
  getLineup(names: string[]): SavedLineups;
  recordResult(
    names: string[],
    vacasA: number,
    vacasB: number,
    overrides?: Partial<RecordedResult>,
  ): Promise<string>;
  /** A single round robin in which the members are paired in order. */
  generateFixtures(): Promise<Fixture[]>;
}

export async function createTestLeague(
  memberNames = FOUR_NAMES,
  leagueName = 'Winter league',
): Promise<TestLeague> {
  const storage = await createTestStorage();
  const { fixtures, leagues, players, results } = storage.repositories;
  const members = createPlayerChoices(...memberNames);
  const leagueId = await leagues.createLeague({ name: leagueName, members });
  const savedPlayers = await players.listPlayers();

  function getPlayer(name: string): MatchPlayer {
    const player = savedPlayers.find((savedPlayer) => savedPlayer.name === name);
    if (!player) throw new Error(`name must be in memberNames, received ${name}`);
    return { id: player.id, name };
  }

  const getLineup = (names: string[]): SavedLineups => ({
    teamAPlayers: names.slice(0, 2).map(getPlayer),
    teamBPlayers: names.slice(2, 4).map(getPlayer),
  });

  return {
    ...storage,
    leagueId,
    getPlayer,
    getLineup,
    recordResult: (names, vacasA, vacasB, overrides) =>
      results.recordResult({
        ...getLineup(names),
        leagueId,
        fixtureId: null,
        pointsPerGame: 40,
        vacasToWin: Math.max(vacasA, vacasB),
        vacasA,
        vacasB,
        startedAt: storage.context.getTimestamp(),
        ...overrides,
      }),
    async generateFixtures() {
      const ids = memberNames.map((name) => getPlayer(name).id);
      const pairs = Array.from(
        { length: Math.floor(ids.length / 2) },
        (_, index) => ids.slice(2 * index, 2 * index + 2) as Pair<string>,
      );
      await fixtures.generateFixtures(leagueId, pairs, 1);
      return fixtures.listFixtures(leagueId);
    },
  };
}
