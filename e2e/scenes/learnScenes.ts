// The states of the learn screens.
import type { Scene } from './scene';

export const learnScenes: Scene[] = [];
