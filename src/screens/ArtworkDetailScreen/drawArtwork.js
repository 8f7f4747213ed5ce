import { Skia } from '@shopify/react-native-skia';
import { renderPng } from '../../canvas/renderPicture';
import { ArtworkError, loadArtwork } from '../../services/artworks';
import { findSketch } from '../../sketches';
import { pictureOf } from '../../sync/strokeLog';

// A saved artwork as a PNG of any size, drawn from its strokes.
export async function drawArtwork(id, size, signal) {
  const artwork = await loadArtwork(id);
  if (!artwork) throw new ArtworkError('This artwork has been deleted.');
  const sketch = findSketch(artwork.sketchId);
  const png = await renderPng(Skia, { strokes: pictureOf(artwork.content), sketch, size, signal });
  return { png, recovered: artwork.recovered };
}
