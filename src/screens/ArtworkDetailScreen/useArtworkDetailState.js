import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useArtworkRecord } from '../../hooks/useArtworks';
import { ArtworkError } from '../../services/artworks';
import { holdPicture } from '../../services/pictures';
import { sharedCanvasParams } from '../../utils/canvasRoute';
import { drawArtwork } from './drawArtwork';

// About the width of a phone's screen in pixels.
const PREVIEW_SIZE = 1200;

// The thumbnail shows until this is drawn. Leaving the screen stops the drawing.
function usePreview(artwork) {
  return useQuery({
    queryKey: ['preview', artwork?.id, artwork?.updatedAt],
    async queryFn({ signal }) {
      const { png, recovered } = await drawArtwork(artwork.id, PREVIEW_SIZE, signal);
      const { uri } = await holdPicture('preview', 'preview.png', png);
      return { uri, recovered };
    },
    enabled: Boolean(artwork),
    subscribed: useIsFocused(),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useArtworkDetailState(artworkId) {
  const navigation = useNavigation();
  const record = useArtworkRecord(artworkId);
  const artwork = record.data;
  const preview = usePreview(artwork);
  // If only the drawing failed, the thumbnail stays and everything else still works.
  const failure = [record.error, preview.error].find((error) => error instanceof ArtworkError);

  function continueEditing() {
    const { kind, sessionId, pairId, sketchId } = artwork;
    if (kind === 'solo') navigation.navigate('SoloCanvas', { artworkId });
    else navigation.navigate('SharedCanvas', sharedCanvasParams({ id: sessionId, pairId, sketchId }));
  }

  return {
    artwork,
    preview: preview.data,
    problem: failure?.message,
    isGone: !failure && artwork === null,
    retry: () => (record.isError ? record : preview).refetch(),
    continueEditing,
  };
}
