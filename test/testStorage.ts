// Repositories on an in-memory database, and helpers that put matches in it.
import { randomUUID } from 'node:crypto';

import type { Command } from '@/domain/command';
import type { Team } from '@/domain/match';
import type { MatchSetup, PlayerChoice } from '@/domain/matchSetup';
import { applyAction, type MatchState } from '@/domain/scoring';
import { createDatabase } from '@/services/storage/database';
import { migrateDatabase } from '@/services/storage/migrate';
import { createRepositories, type Repositories } from '@/services/storage/repositories';
import type { StorageContext } from '@/services/storage/storageContext';

import { createTestConnection, type TestConnection } from './sqlJsConnection';

export interface TestStorage {
  connection: TestConnection;
  context: StorageContext;
  repositories: Repositories;
}

/** Its clock starts on 5 January 2027 and advances a minute at each reading. */
export async function createTestStorage(fileBytes?: Uint8Array): Promise<TestStorage> {
  const connection = await createTestConnection(fileBytes);
  await migrateDatabase(connection);
  let timeMs = Date.parse('2027-01-05T12:00:00Z');
  const context: StorageContext = {
    database: createDatabase(connection, () => undefined),
    generateId: randomUUID,
    getTimestamp: () => new Date((timeMs += 60_000)).toISOString(),
  };
  return { connection, context, repositories: createRepositories(context) };
}

export function createSetup(overrides: Partial<MatchSetup> = {}): MatchSetup {
  return {
    teamAName: 'Team A',
    teamBName: 'Team B',
    teamAPlayers: [],
    teamBPlayers: [],
    pointsPerGame: 40,
    vacasToWin: 3,
    leagueId: null,
    fixtureId: null,
    rematchOf: null,
    ...overrides,
  };
}

/** Players given by name: starting the match finds or creates them. */
export function createPlayerChoices(...names: string[]): PlayerChoice[] {
  return names.map((name) => ({ id: null, name }));
}

/** One órdago for each letter of `winners`: 'ABAA' wins a match 3–1. */
export function createOrdagos(winners: string): Command[] {
  return [...winners].map((team) => ({ type: 'winOrdago', team: team as Team }));
}

/** Starts a match and saves each command, 30 s of match time apart. */
export async function playMatch(
  { repositories, context }: TestStorage,
  setup: Partial<MatchSetup>,
  commands: Command[] = [],
): Promise<MatchState> {
  let state = await repositories.matches.startMatch(createSetup(setup));
  for (const command of commands) {
    const time = { at: context.getTimestamp(), activeMs: state.match.activeMs + 30_000 };
    const transition = applyAction(state, command, time);
    if (!transition) throw new Error(`command does not apply: ${JSON.stringify(command)}`);
    await repositories.matches.saveTransition(transition);
    state = transition.state;
  }
  return state;
}
