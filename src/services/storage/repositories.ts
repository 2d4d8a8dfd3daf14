// The app's whole interface to the database.
import { createHistoryRepository, type HistoryRepository } from './historyRepository';
import { createLeagueRepository, type LeagueRepository } from './leagueRepository';
import { createMatchRepository, type MatchRepository } from './matchRepository';
import { createPlayerRepository, type PlayerRepository } from './playerRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import type { StorageContext } from './storageContext';

export interface Repositories {
  history: HistoryRepository;
  leagues: LeagueRepository;
  matches: MatchRepository;
  players: PlayerRepository;
  settings: SettingsRepository;
}

export function createRepositories(context: StorageContext): Repositories {
  return {
    history: createHistoryRepository(context),
    leagues: createLeagueRepository(context),
    matches: createMatchRepository(context),
    players: createPlayerRepository(context),
    settings: createSettingsRepository(context),
  };
}
