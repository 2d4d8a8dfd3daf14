// Spanish texts of Players.
import type { players as english } from '../en/players';

export const players: typeof english = {
  title: 'Jugadores',
};
