// The match timer as text. A tick renders this component and nothing else.
import { useEffect, useState } from 'react';

import { useLiveMatch } from '@/hooks/appContexts';
import { formatTimer } from '@/i18n/formatters';

/** Shorter than a second, so that no second is skipped. Unchanged text does not render. */
const POLL_INTERVAL_MS = 250;

export function ElapsedTime(): string {
  const timer = useLiveMatch((liveMatch) => liveMatch.timer);
  const [text, setText] = useState(() => formatTimer(timer.getActiveMs()));

  useEffect(() => {
    const interval = setInterval(() => setText(formatTimer(timer.getActiveMs())), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timer]);

  return text;
}
