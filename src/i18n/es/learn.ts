// Spanish texts of Learn.
import type { learn as english } from '../en/learn';

export const learn: typeof english = {
  title: 'Aprender',
};
