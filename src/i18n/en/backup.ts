// English texts of Backup.
export const backup = {
  title: 'Backup',
};
