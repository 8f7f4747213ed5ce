import { useEffect, useEffectEvent, useState } from 'react';
import { ArtworkError, loadArtworkRecord } from '../services/artworks';
import { reportError } from '../services/crashReports';

// Opens a canvas for as long as the screen is there. `hold()` returns `{ opening, release }`.
// The artwork's record comes first, so that its saved picture shows while the strokes load.
export function useOpenedCanvas(artworkId, hold) {
  const [state, setState] = useState({ record: null, canvas: null, error: null });
  const begin = useEffectEvent(() => ({ record: artworkId && loadArtworkRecord(artworkId), ...hold() }));

  useEffect(() => {
    const { record, opening, release } = begin();
    const update = (change) => setState((before) => ({ ...before, ...change }));
    // If the record cannot be read, opening says why.
    Promise.allSettled([record]).then(([{ value }]) => update({ record: value }));
    opening.then(
      (canvas) => update({ canvas }),
      (error) => {
        if (!(error instanceof ArtworkError)) reportError(error);
        update({ error });
      },
    );
    // A moment later, because the surface hands in a line in progress as it unmounts.
    return () => void setTimeout(release);
  }, []);

  return state;
}
