// Every scene of the app.
import { backupScenes } from './backupScenes';
import { historyScenes } from './historyScenes';
import { leagueScenes } from './leagueScenes';
import { learnScenes } from './learnScenes';
import { playScenes } from './playScenes';
import type { Scene } from './scene';

export const allScenes: Scene[] = [
  ...playScenes,
  ...historyScenes,
  ...leagueScenes,
  ...learnScenes,
  ...backupScenes,
];
