// The states of the backup screens.
import type { Scene } from './scene';

export const backupScenes: Scene[] = [];
