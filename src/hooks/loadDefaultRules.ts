// The rules that a new match or a recorded result starts with.
import type { MatchRules } from '@/domain/match';
import type { Repositories } from '@/services/storage/repositories';

/** A league plays every match by the same rules, so its latest match comes before the settings. */
export async function loadDefaultRules(
  { history, settings }: Repositories,
  leagueId: string | null,
): Promise<MatchRules> {
  const [latestMatch] = leagueId ? await history.listMatches({ leagueId }, null) : [];
  const { defaultPoints, defaultVacas } = await settings.getSettings();
  return {
    pointsPerGame: latestMatch?.pointsPerGame ?? defaultPoints,
    vacasToWin: latestMatch?.vacasToWin ?? defaultVacas,
  };
}
