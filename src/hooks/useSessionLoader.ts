// Opens the database session, and opens it again on request after a failure.
import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { NewerSchemaError } from '@/services/storage/migrate';
import { openSession, type Session } from '@/stores/session';
import { loadCachedSettings } from '@/stores/settingsStore';

export interface SessionLoader {
  /** Whether the cached settings are in, so that a frame can be drawn in the right theme. */
  hasSettings: boolean;
  session: Session | null;
  failureCause: 'newer' | 'unreadable' | null;
  retry: () => void;
}

export function useSessionLoader(services: Services): SessionLoader {
  const [hasSettings, setHasSettings] = useState(false);
  const [session, setSession] = useState<Session | null>(null);
  const [failureCause, setFailureCause] = useState<SessionLoader['failureCause']>(null);
  const needsSession = session === null && failureCause === null;

  useEffect(() => {
    if (!needsSession) return;
    loadCachedSettings(services.cache)
      .then(() => {
        setHasSettings(true);
        return openSession(services);
      })
      .then(setSession, (error) =>
        setFailureCause(error instanceof NewerSchemaError ? 'newer' : 'unreadable'),
      );
  }, [needsSession, services]);

  return { hasSettings, session, failureCause, retry: () => setFailureCause(null) };
}
