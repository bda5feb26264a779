import {useQuery, type QueryKey} from '@tanstack/react-query';
import {createContext, use} from 'react';

/** The number of mutations that have settled since launch. */
export const DataVersionContext = createContext(0);

/**
 * Reads SQLite during render and caches the result until the next mutation. The data version is part of the key, so a
 * screen never renders a loading state or a stale result.
 */
export function useLocalQuery<Result>(queryKey: QueryKey, readData: () => Result): Result {
  const dataVersion = use(DataVersionContext);
  return useQuery({queryKey: [...queryKey, dataVersion], queryFn: readData, initialData: readData}).data as Result;
}
