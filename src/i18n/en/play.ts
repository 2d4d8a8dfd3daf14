// English texts of Play.
export const play = {
  title: 'Play',
};
