// English texts of History.
export const history = {
  title: 'History',
};
