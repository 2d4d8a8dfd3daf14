// Spanish texts of Leagues.
import type { leagues as english } from '../en/leagues';

export const leagues: typeof english = {
  title: 'Ligas',
};
