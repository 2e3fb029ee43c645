import { QueryCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../ui/toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(_error, query) {
        if (query.state.data !== undefined) showErrorToast('This screen couldn’t be refreshed.');
      },
    }),
    defaultOptions: {
      queries: {
        // All data is local: it needs no network, and only a commit makes it stale.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // A reopened editor would otherwise first receive stale text, which autosave can write back.
        gcTime: 0,
        // A failed refresh must not unmount a screen that holds unsaved text.
        throwOnError: (_error, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
