// Saved matches for the tests of History and Match Detail.
import { randomUUID } from 'node:crypto';

import type { Command } from '@/domain/command';
import { INITIAL_SCORE, type Match } from '@/domain/match';
import type { MatchSetup } from '@/domain/matchSetup';
import { insertMatch } from '@/services/storage/matchRows';

import { createOrdagos, createSetup, playMatch, type TestStorage } from './testStorage';

/** Returns the id of a new league without members. */
export function insertLeague({ repositories }: TestStorage, name: string): Promise<string> {
  return repositories.leagues.createLeague({ name, members: [] });
}

/** By default Primos beat Peña 3–1. A match that `commands` leave unfinished is abandoned. */
export async function savePastMatch(
  storage: TestStorage,
  setup: Partial<MatchSetup> = {},
  commands: Command[] = createOrdagos('ABAA'),
): Promise<string> {
  const { match } = await playMatch(
    storage,
    { teamAName: 'Primos', teamBName: 'Peña', ...setup },
    commands,
  );
  await storage.repositories.matches.abandonMatchInProgress();
  return match.id;
}

/** Returns the id of a result from another table, which Primos won 3–0 against Peña. */
export async function insertRecordedMatch(
  { connection, context }: TestStorage,
  overrides: Partial<Omit<Match, 'leagueName'>> = {},
): Promise<string> {
  const id = randomUUID();
  const startedAt = context.getTimestamp();
  await insertMatch(connection, {
    ...createSetup({ teamAName: 'Primos', teamBName: 'Peña' }),
    ...INITIAL_SCORE,
    id,
    teamAPlayers: [],
    teamBPlayers: [],
    source: 'recorded',
    status: 'finished',
    winner: 'A',
    vacasA: 3,
    currentGame: 4,
    startedAt,
    endedAt: startedAt,
    activeMs: 0,
    location: null,
    notes: '',
    ...overrides,
  });
  return id;
}
