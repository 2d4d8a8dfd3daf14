// Loads from a repository, and loads again after each write while the screen has focus.
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Repositories } from '@/services/storage/repositories';

import { useSession } from './appContexts';

/** `queryKey` names the query and lists every value that `load` depends on. */
export function useRepositoryQuery<Data>(
  queryKey: QueryKey,
  load: (repositories: Repositories) => Promise<Data>,
): UseQueryResult<Data> {
  const { repositories } = useSession();
  // A covered screen waits for focus, so that a tap on the Scoreboard runs no query.
  const isFocused = useIsFocused();
  return useQuery({ queryKey, queryFn: () => load(repositories), enabled: isFocused });
}
