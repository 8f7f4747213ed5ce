import { useOpenedCanvas } from '../../hooks/useOpenedCanvas';
import { reportError } from '../../services/crashReports';
import { openSoloCanvas } from '../../stores/canvases/soloCanvas';

export function useSoloCanvasState({ navigation, route }) {
  const { artworkId, sketchId } = route.params ?? {};
  return useOpenedCanvas(artworkId, () => {
    let shownId = artworkId;
    // With the id in the route, a reload in the browser comes back to this drawing.
    function onSaved(id) {
      if (id !== shownId && navigation.isFocused()) navigation.setParams({ artworkId: id });
      shownId = id;
    }
    const opening = openSoloCanvas({ artworkId, sketchId, onSaved });
    return {
      opening,
      release: () =>
        Promise.allSettled([opening])
          .then(([{ value: canvas }]) => canvas?.close())
          .catch(reportError),
    };
  });
}
