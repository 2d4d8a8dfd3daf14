// Describes a saved match in words, for the screen and for the share sheet.
import type { TFunction } from 'i18next';

import type { Action } from '@/domain/action';
import { getGameResults, type GameResult } from '@/domain/gameLog';
import { getTeamSummary, TEAMS, type Match, type Team } from '@/domain/match';
import { formatScore, type Formatters } from '@/i18n/formatters';

/** "Los Primos 3–1 La Peña" */
export function describeResult(match: Match): string {
  return `${match.teamAName} ${formatScore(match.vacasA, match.vacasB)} ${match.teamBName}`;
}

/** "40 points · First to 3 · 52 min". A recorded result has no points or duration. */
export function describeConditions(match: Match, t: TFunction, formatters: Formatters): string {
  const isLive = match.source === 'live';
  return [
    isLive && t('history.detail.points', { points: match.pointsPerGame }),
    t('history.detail.goal', { count: match.vacasToWin }),
    isLive && formatters.formatDuration(match.activeMs),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Abandoned in game 2, at 12–7", or null for a match that was not abandoned. */
export function describeAbandonment(match: Match, t: TFunction): string | null {
  if (match.status !== 'abandoned') return null;
  const score = formatScore(match.stonesA, match.stonesB);
  return t('history.detail.abandonedAt', { game: match.currentGame, score });
}

/** "Los Primos: Ane, Luis", or null for a team without named players. */
function describeLineup(match: Match, team: Team): string | null {
  const { name, players } = getTeamSummary(match, team);
  return players.length > 0 ? `${name}: ${players.map((player) => player.name).join(', ')}` : null;
}

/** "Game 2: 12–18, La Peña (órdago)" */
function describeGame(match: Match, result: GameResult, t: TFunction): string {
  const title = t('match.game', { game: result.game });
  const score = formatScore(result.stonesA, result.stonesB);
  const ordagoNote = result.isOrdago ? ` (${t('history.summary.byOrdago')})` : '';
  return `${title}: ${score}, ${getTeamSummary(match, result.winner).name}${ordagoNote}`;
}

/** Short lines that need no alignment in a chat. The location and the notes are never included. */
export function createShareSummary(
  match: Match,
  actions: Action[],
  t: TFunction,
  formatters: Formatters,
): string {
  const outcome = match.winner
    ? t('history.summary.winner', { team: getTeamSummary(match, match.winner).name })
    : describeAbandonment(match, t);
  const paragraphs = [
    [describeResult(match), outcome],
    TEAMS.map((team) => describeLineup(match, team)),
    getGameResults(actions, match.pointsPerGame).map((result) => describeGame(match, result, t)),
    [
      `Mus · ${formatters.formatFullDate(match.startedAt)}`,
      match.leagueName,
      describeConditions(match, t, formatters),
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
