// The app's whole interface to the database.
import { createFixtureRepository, type FixtureRepository } from './fixtureRepository';
import { createHistoryRepository, type HistoryRepository } from './historyRepository';
import { createLeagueRepository, type LeagueRepository } from './leagueRepository';
import { createMatchRepository, type MatchRepository } from './matchRepository';
import { createPlayerRepository, type PlayerRepository } from './playerRepository';
import { createProfileRepository, type ProfileRepository } from './profileRepository';
import { createResultRepository, type ResultRepository } from './resultRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import { createStandingsRepository, type StandingsRepository } from './standingsRepository';
import type { StorageContext } from './storageContext';

export interface Repositories {
  fixtures: FixtureRepository;
  history: HistoryRepository;
  leagues: LeagueRepository;
  matches: MatchRepository;
  players: PlayerRepository;
  profiles: ProfileRepository;
  results: ResultRepository;
  settings: SettingsRepository;
  standings: StandingsRepository;
}

export function createRepositories(context: StorageContext): Repositories {
  return {
    fixtures: createFixtureRepository(context),
    history: createHistoryRepository(context),
    leagues: createLeagueRepository(context),
    matches: createMatchRepository(context),
    players: createPlayerRepository(context),
    profiles: createProfileRepository(context),
    results: createResultRepository(context),
    settings: createSettingsRepository(context),
    standings: createStandingsRepository(context),
  };
}
