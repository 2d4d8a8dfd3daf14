// Texts that several parts of the play screens build.
import type { TFunction } from 'i18next';

import type { Lance } from '@/domain/action';
import type { TeamSummary } from '@/domain/match';

/** The fourth lance is juego or punto until the cards are shown. */
export function getChipName(lance: Lance, t: TFunction): string {
  return lance === 'juego' ? t('match.juegoOrPunto') : t(`match.lance.${lance}`);
}

/** "Team A: 28 stones, 1 vaca" */
export function describeTeamScore({ name, stones, vacas }: TeamSummary, t: TFunction): string {
  return t('play.board.panel', {
    team: name,
    stones: t('match.stones', { count: stones }),
    vacas: t('match.vacas', { count: vacas }),
  });
}
