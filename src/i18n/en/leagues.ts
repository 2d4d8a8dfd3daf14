// English texts of Leagues.
export const leagues = {
  title: 'Leagues',
};
