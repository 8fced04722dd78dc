import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from './account.js';
import { currentApi } from './api.js';

const RETRY_MS = 5000;

/** Reads from the API each time its screen comes to the front, and keeps trying while offline. */
export function useServerQuery(key, read, { enabled = true } = {}) {
  const userId = useAccount((account) => account.user?.id);
  const { data: result, refetch } = useQuery({
    queryKey: ['server', userId, ...key],
    // A failure is a result too, so that its message stays in view while the next try is under way.
    queryFn: () =>
      read(currentApi()).then(
        (data) => ({ data }),
        (error) => ({ error }),
      ),
    enabled,
  });
  const { data, error } = result ?? {};
  const isOffline = error?.code === 'offline';

  useFocusEffect(
    useCallback(() => {
      if (enabled) refetch({ cancelRefetch: false });
    }, [enabled, refetch]),
  );
  useFocusEffect(
    useCallback(() => {
      const timer = isOffline && setInterval(() => refetch({ cancelRefetch: false }), RETRY_MS);
      return () => clearInterval(timer);
    }, [isOffline, refetch]),
  );
  return { data, error, refetch };
}
