// Saves a form once, however often its button is tapped.
import { useRef } from 'react';

import { useSave, type Save } from './useSave';

/** Like `useSave`, but skips the write, with false, while one is pending or once one succeeded. */
export function useSubmit(): Save {
  const save = useSave();
  const isLockedRef = useRef(false);
  return async (write) => {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    const isSaved = await save(write);
    isLockedRef.current = isSaved;
    return isSaved;
  };
}
