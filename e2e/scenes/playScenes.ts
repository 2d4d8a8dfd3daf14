// The states of the play screens.
import type { Scene } from './scene';

export const playScenes: Scene[] = [
  { name: 'play', sample: 'club', run: ({ capture }) => capture('home') },
];
