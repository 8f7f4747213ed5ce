import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listArtworks, loadArtworkRecord, onArtworksChanged, thumbnailUriOf } from '../services/artworks';

// Only the screen in front follows changes, so that autosaves do no work for the ones under the canvas.
function useStoredQuery(name, read) {
  const client = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const filter = { queryKey: ['artworks', name] };
    // A read already under way may have missed the change.
    return onArtworksChanged(() => client.cancelQueries(filter).then(() => client.invalidateQueries(filter)));
  }, [client, isFocused, name]);

  return useQuery({ queryKey: ['artworks', name], queryFn: read, subscribed: isFocused });
}

export const useArtworks = () => useStoredQuery('all', listArtworks);

export const useArtworkRecord = (id) => useStoredQuery(`record:${id}`, () => loadArtworkRecord(id));

// Undefined while it is looked up, and null if there is none.
export function useThumbnailUri({ id, thumbnailFile }) {
  const { data, isError } = useQuery({
    queryKey: ['thumbnail', id, thumbnailFile],
    queryFn: () => thumbnailUriOf({ id, thumbnailFile }),
    staleTime: Infinity,
  });
  return isError ? null : data;
}
