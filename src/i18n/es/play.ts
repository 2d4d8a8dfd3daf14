// Spanish texts of Play.
import type { play as english } from '../en/play';

export const play: typeof english = {
  title: 'Jugar',
};
