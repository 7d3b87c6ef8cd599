import { queryOptions, useQuery } from '@tanstack/react-query';
import type { PickedFile } from '../../../services/device';
import { useWorkspace } from '../../../services/workspace';
import { holdPage, readHeldPages, releasePages, type HeldPage } from '../heldPages';

/** The pages shot so far of an unfinished document, also those from before the app was last closed. */
export function useHeldPages() {
  const { storage, queryClient } = useWorkspace();
  const query = queryOptions({
    queryKey: ['heldPages'],
    queryFn: () => readHeldPages(storage),
    staleTime: Infinity,
    networkMode: 'always',
  });

  return {
    pages: useQuery(query).data ?? [],

    hold: (photos: PickedFile[], jobId: string | undefined) =>
      storage.instances.exclusively('pages', async () => {
        for (const photo of photos) {
          const last = (await queryClient.ensureQueryData(query)).at(-1);
          const page = await holdPage(storage, photo, {
            position: (last?.position ?? 0) + 1,
            jobId,
          });
          queryClient.setQueryData(query.queryKey, (held = []) => [...held, page]);
        }
      }),

    async release(pages: HeldPage[]) {
      const keys = pages.map(page => page.key);
      await releasePages(storage, keys);
      queryClient.setQueryData(query.queryKey, held =>
        held?.filter(({ key }) => !keys.includes(key)),
      );
    },
  };
}
