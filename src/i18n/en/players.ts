// English texts of Players.
export const players = {
  title: 'Players',
};
