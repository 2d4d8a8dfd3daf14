// A team's score as a screen reader says it.
import type { TFunction } from 'i18next';

import type { TeamSummary } from '@/domain/match';

/** "Team A: 28 stones, 1 vaca" */
export function describeTeamScore({ name, stones, vacas }: TeamSummary, t: TFunction): string {
  return t('play.board.panel', {
    team: name,
    stones: t('match.stones', { count: stones }),
    vacas: t('match.vacas', { count: vacas }),
  });
}
