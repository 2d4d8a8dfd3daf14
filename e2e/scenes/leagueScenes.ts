// The states of the league screens.
import type { Scene } from './scene';

export const leagueScenes: Scene[] = [];
