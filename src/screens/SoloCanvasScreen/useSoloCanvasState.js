import { useOpenedCanvas } from '../../hooks/useOpenedCanvas';
import { reportError } from '../../services/crashReports';
import { openSoloCanvas } from '../../stores/canvases/soloCanvas';

export function useSoloCanvasState({ navigation, route }) {
  const { artworkId, sketchId } = route.params ?? {};
  return useOpenedCanvas(artworkId, () => {
    let shownId = artworkId;
    // With the id in the route, a reload in the browser comes back to this drawing.
    function onKept(id) {
      if (id === shownId || !navigation.isFocused()) return;
      shownId = id;
      navigation.setParams({ artworkId: id });
    }
    const opening = openSoloCanvas({ artworkId, sketchId, onKept });
    return {
      opening,
      release: () =>
        Promise.allSettled([opening])
          .then(([{ value: canvas }]) => canvas?.close())
          .catch(reportError),
    };
  });
}
