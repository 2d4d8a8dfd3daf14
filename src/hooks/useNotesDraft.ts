// The text of a match's notes while it is edited, saved without a Save button.
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Match } from '@/domain/match';

import { useIsAppActive } from './useIsAppActive';
import { useSave } from './useSave';

const AUTOSAVE_DELAY_MS = 600;

export interface NotesDraft {
  text: string;
  setText: (text: string) => void;
  /** Saves at once. Resolves to false if the text is still unsaved. */
  flush: () => Promise<boolean>;
}

/** Also saves after a pause in typing, when the app leaves the foreground, and on unmount. */
export function useNotesDraft(match: Pick<Match, 'id' | 'notes'>): NotesDraft {
  const save = useSave();
  const isAppActive = useIsAppActive();
  const [text, setText] = useState(match.notes);
  const savedTextRef = useRef(match.notes);

  async function flush(): Promise<boolean> {
    if (text === savedTextRef.current) return true;
    const isSaved = await save(({ matches }) => matches.saveNotes(match.id, text));
    if (isSaved) savedTextRef.current = text;
    return isSaved;
  }

  const flushLatestText = useEffectEvent(() => void flush());
  useEffect(() => {
    const timer = setTimeout(() => flushLatestText(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => flushLatestText(), [isAppActive]);

  return { text, setText, flush };
}
