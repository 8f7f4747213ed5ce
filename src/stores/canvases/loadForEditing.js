import { loadArtwork } from '../../services/artworks';
import { showToast } from '../toastStore';

export async function loadForEditing(artworkId) {
  const artwork = await loadArtwork(artworkId);
  if (artwork?.recovered) showToast('The last save was damaged, so this is the one before it.');
  return artwork;
}
