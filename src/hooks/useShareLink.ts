import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createShareLink, getShareLink, stopSharing } from '../api/sharing';

interface ShareLinkState {
  isShared: boolean;
  /** Returns the link's URL, and creates the link on first use. */
  ensureUrl(): Promise<string>;
  revokeLink(): Promise<void>;
}

/** The link through which this account shares the trip. */
export function useShareLink(tripId: string): ShareLinkState {
  const queryClient = useQueryClient();
  const queryKey = ['shareLink', tripId];
  const { data: url } = useQuery({
    queryKey,
    queryFn: async () => (await getShareLink(tripId)).link?.url ?? null,
  });

  async function storeUrl(newUrl: string | null): Promise<void> {
    // A response still in flight describes the earlier state.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, newUrl);
  }

  return {
    isShared: Boolean(url),
    async ensureUrl() {
      if (url) return url;
      const link = await createShareLink(tripId);
      await storeUrl(link.url);
      return link.url;
    },
    async revokeLink() {
      await stopSharing(tripId);
      await storeUrl(null);
    },
  };
}
