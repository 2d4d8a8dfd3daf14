// English texts of Settings.
export const settings = {
  title: 'Settings',
};
