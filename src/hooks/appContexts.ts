// Access to the services and to the open database session.
import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';
import type { LiveMatch } from '@/stores/liveMatchStore';
import type { Session } from '@/stores/session';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (!value) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useLiveMatch<Selected>(selector: (liveMatch: LiveMatch) => Selected): Selected {
  return useStore(useSession().liveMatchStore, selector);
}
