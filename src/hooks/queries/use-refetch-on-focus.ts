import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the stale queries under `queryRoot` when a tab, which stays mounted, is shown again. */
export function useRefetchOnFocus(queryRoot: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [queryRoot], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryRoot]),
  );
}
