import { useQuery } from '@tanstack/react-query';
import type { ImageName } from '../../../services/sync/images';
import { useQueue, useWorkspace } from '../../../services/workspace';

/** An attachment's upload, for as long as that is in the queue. */
export const useQueuedUpload = (attachmentId: string | null | undefined) =>
  useQueue(entries =>
    entries.find(({ effects, files }) => effects[0].id === attachmentId && files.length > 0),
  );

/** The address of a page or a thumbnail: from the device if it has it, else from the server. */
export function useImage(attachmentId: string | null | undefined, image: ImageName) {
  const { sync } = useWorkspace();
  const isUnsent = Boolean(useQueuedUpload(attachmentId));
  return useQuery({
    queryKey: ['image', attachmentId, image, isUnsent],
    queryFn: ({ signal }) => (attachmentId ? sync.images.uriOf(attachmentId, image, signal) : null),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    // The device's own photo stays in view while the server's copy arrives.
    placeholderData: (shown, query) =>
      query?.queryKey[1] === attachmentId && query?.queryKey[2] === image ? shown : undefined,
  });
}
