// Loads what the result form starts with.
import { listMembers } from '@/domain/league';
import { listLineupPlayers } from '@/domain/lineup';
import type { Player } from '@/domain/player';
import type { ResultDraft } from '@/domain/recordedResult';
import { loadDefaultRules } from '@/hooks/loadDefaultRules';
import { loadRoster } from '@/hooks/useRoster';
import type { StackParams } from '@/navigation/routes';
import type { Repositories } from '@/services/storage/repositories';

export interface ResultFormData {
  initialDraft: ResultDraft;
  /** The players who can be picked. */
  candidates: Player[];
}

async function loadDraft(
  repositories: Repositories,
  params: StackParams['RecordResult'],
  now: Date,
): Promise<ResultDraft> {
  if ('matchId' in params) {
    const matchState = await repositories.matches.findMatchState(params.matchId);
    if (!matchState) throw new Error(`matches has no row with id ${params.matchId}`);
    return matchState.match;
  }

  const { leagueId, fixtureId } = params;
  const leagueFixtures = fixtureId ? await repositories.fixtures.listFixtures(leagueId) : [];
  const fixture = leagueFixtures.find(({ id }) => id === fixtureId);
  return {
    leagueId,
    fixtureId: fixture?.id ?? null,
    teamAPlayers: fixture?.teamAPlayers ?? [],
    teamBPlayers: fixture?.teamBPlayers ?? [],
    ...(await loadDefaultRules(repositories, leagueId)),
    vacasA: null,
    vacasB: null,
    startedAt: now.toISOString(),
  };
}

export async function loadResultForm(
  repositories: Repositories,
  params: StackParams['RecordResult'],
  now: Date,
): Promise<ResultFormData> {
  const initialDraft = await loadDraft(repositories, params, now);
  const roster = await loadRoster(repositories);
  // A result keeps its own players available, even those removed or archived since.
  const candidateIds = new Set(
    [...listMembers(roster, initialDraft.leagueId), ...listLineupPlayers(initialDraft)].map(
      ({ id }) => id,
    ),
  );
  const candidates = roster.players
    .filter(({ id }) => candidateIds.has(id))
    .map((player) => ({ ...player, archived: false }));
  return { initialDraft, candidates };
}
