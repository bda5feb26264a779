import {MutationCache, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type FC, type PropsWithChildren} from 'react';
import {DataVersionContext} from '@/hooks/useLocalQuery';

const UNUSED_RESULT_TTL_MS = 30_000;

function createQueryClient(onMutationSettled: () => void): QueryClient {
  // By default the library pauses while the phone is offline, and retries silently.
  const options = {networkMode: 'always', retry: false, gcTime: UNUSED_RESULT_TTL_MS} as const;
  return new QueryClient({
    mutationCache: new MutationCache({onSettled: onMutationSettled}),
    defaultOptions: {queries: {...options, staleTime: Infinity}, mutations: options},
  });
}

export const QueryProvider: FC<PropsWithChildren> = ({children}) => {
  const [dataVersion, setDataVersion] = useState(0);
  const [queryClient] = useState(() => createQueryClient(() => setDataVersion((version) => version + 1)));

  return (
    <QueryClientProvider client={queryClient}>
      <DataVersionContext value={dataVersion}>{children}</DataVersionContext>
    </QueryClientProvider>
  );
};
