// A league as text. Shared text has one line per entry and no columns, to suit a chat's font.
import type { TFunction } from 'i18next';

import type { Fixture } from '@/domain/fixture';
import type { League, LeagueSummary } from '@/domain/league';
import { joinPlayerNames } from '@/domain/lineup';
import type { Standing, StandingsKind } from '@/domain/standings';
import { formatScore, formatSigned } from '@/i18n/formatters';

/** "8 players · 10 matches" */
export function formatLeagueSize(t: TFunction, { playerIds, matchCount }: LeagueSummary): string {
  const playerCountText = t('leagues.playerCount', { count: playerIds.length });
  return `${playerCountText} · ${t('leagues.matchCount', { count: matchCount })}`;
}

/** "1. Ane", with a note if the entry has a former member. */
export function formatEntrant(t: TFunction, standing: Standing, kind: StandingsKind): string {
  const entrant = `${standing.rank}. ${joinPlayerNames(standing.players)}`;
  return standing.hasFormerMember
    ? `${entrant} (${t(`leagues.standings.former.${kind}`)})`
    : entrant;
}

export function formatStandingsText(
  t: TFunction,
  league: League,
  standings: Standing[],
  kind: StandingsKind,
): string {
  const lines = standings.map((standing) => {
    const { won, lost, vacaDiff } = standing;
    const totals = t('leagues.standings.shareLine', {
      won,
      lost,
      vacaDiff: formatSigned(vacaDiff),
    });
    return `${formatEntrant(t, standing, kind)}: ${totals}`;
  });
  return [`${league.name} · ${t(`leagues.standings.shareTitle.${kind}`)}`, '', ...lines].join('\n');
}

/** "Ane & Luis 3–1 Jon & Marta", "Ane & Luis vs Jon & Marta" or "Bye: Ane & Luis" */
export function formatFixture(t: TFunction, fixture: Fixture): string {
  const { status, match } = fixture;
  const teamA = joinPlayerNames(fixture.teamAPlayers);
  const teamB = joinPlayerNames(fixture.teamBPlayers);
  if (status === 'bye') return t('leagues.fixtures.bye', { name: teamA });
  if (match?.winner) return `${teamA} ${formatScore(match.vacasA, match.vacasB)} ${teamB}`;
  const teams = `${teamA} ${t('leagues.fixtures.versus')} ${teamB}`;
  const hasNote = status === 'inProgress' || status === 'onHold';
  return hasNote ? `${teams} (${t(`leagues.fixtures.${status}`)})` : teams;
}

export function formatRoundText(
  t: TFunction,
  league: League,
  fixtures: Fixture[],
  round: number,
): string {
  const lines = fixtures
    .filter((fixture) => fixture.round === round)
    .map((fixture) => formatFixture(t, fixture));
  return [`${league.name} · ${t('leagues.fixtures.round', { round })}`, '', ...lines].join('\n');
}
