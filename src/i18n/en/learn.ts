// English texts of Learn.
export const learn = {
  title: 'Learn',
};
