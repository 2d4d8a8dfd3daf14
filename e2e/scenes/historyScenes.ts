// The states of the history screens.
import type { Scene } from './scene';

export const historyScenes: Scene[] = [];
