// A league's fixtures, whose status follows from their match and the league's members.
import { createTeamNames, listLineupPlayers, type SavedLineups } from './lineup';
import type { Match, MatchPlayer } from './match';
import type { MatchSetup } from './matchSetup';
import type { LegCount, Pair } from './roundRobin';

export type FixtureMatch = Pick<Match, 'id' | 'vacasA' | 'vacasB' | 'winner'>;

/** `onHold` is an unplayed fixture with a player who is no longer a member. */
export type FixtureStatus = 'open' | 'inProgress' | 'played' | 'onHold' | 'bye';

/** A bye has no `teamBPlayers`. */
export interface Fixture extends SavedLineups {
  id: string;
  leagueId: string;
  round: number;
  status: FixtureStatus;
  match: FixtureMatch | null;
}

export function getFixtureStatus(
  fixture: Omit<Fixture, 'status'>,
  memberIds: ReadonlySet<string>,
): FixtureStatus {
  if (fixture.teamBPlayers.length === 0) return 'bye';
  if (fixture.match) return fixture.match.winner ? 'played' : 'inProgress';
  return listLineupPlayers(fixture).every(({ id }) => memberIds.has(id)) ? 'open' : 'onHold';
}

export interface FixtureProgress {
  playedCount: number;
  /** Without byes and fixtures on hold. */
  totalCount: number;
  onHoldCount: number;
}

export function getFixtureProgress(fixtures: Fixture[]): FixtureProgress {
  const countByStatus = (...statuses: FixtureStatus[]): number =>
    fixtures.filter(({ status }) => statuses.includes(status)).length;
  return {
    playedCount: countByStatus('played'),
    totalCount: countByStatus('played', 'inProgress', 'open'),
    onHoldCount: countByStatus('onHold'),
  };
}

/** The number of open fixtures that include any of `playerIds`. */
export function countOpenFixtures(fixtures: Fixture[], playerIds: string[]): number {
  return fixtures.filter(
    (fixture) =>
      fixture.status === 'open' &&
      listLineupPlayers(fixture).some(({ id }) => playerIds.includes(id)),
  ).length;
}

/** The distinct pairs of `fixtures` whose two players are among `members`. */
export function listFixturePairs(fixtures: Fixture[], members: MatchPlayer[]): Pair<MatchPlayer>[] {
  const pairsByFirstId = new Map<string, Pair<MatchPlayer>>();
  for (const [first, second] of fixtures.flatMap((f) => [f.teamAPlayers, f.teamBPlayers])) {
    if (first && second) pairsByFirstId.set(first.id, [first, second]);
  }
  return [...pairsByFirstId.values()].filter((pair) =>
    pair.every(({ id }) => members.some((member) => member.id === id)),
  );
}

/** 2 if the schedule has a return leg, in which the same two pairs meet again. */
export function countLegs(fixtures: Fixture[]): LegCount {
  const meetingKeys = fixtures.map((fixture) =>
    listLineupPlayers(fixture)
      .map(({ id }) => id)
      .sort()
      .join(),
  );
  return new Set(meetingKeys).size < meetingKeys.length ? 2 : 1;
}

export function createFixtureSetup(fixture: Fixture): Partial<MatchSetup> {
  const { id: fixtureId, leagueId, teamAPlayers, teamBPlayers } = fixture;
  return { ...createTeamNames(fixture), teamAPlayers, teamBPlayers, leagueId, fixtureId };
}
