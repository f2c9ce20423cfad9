import { useMemo } from 'react';
import { useWorkspace } from './useWorkspace';

export function useAttentionActions() {
  const { saver } = useWorkspace();
  return useMemo(
    () => ({
      /** After a conflict this is "keep mine". */
      retry: (id: string) => saver.retry(id),
      discard: (id: string) => saver.discard(id),
    }),
    [saver],
  );
}
