import { Skia } from '@shopify/react-native-skia';
import { SkiaSGRoot } from '@shopify/react-native-skia/lib/module/sksg/Reconciler';
import { act } from '@testing-library/react-native';
import { pictureIn } from '../fakes/skiaView';

/** Paints what a rendered `<Canvas>` or `<SkiaPictureView>` shows now, and gives a reader of its pixels. */
export async function paintCanvas({ props }, { width, height }) {
  const surface = Skia.Surface.Make(width, height);
  if (props.nativeID) {
    surface.getCanvas().drawPicture(pictureIn(props.nativeID));
  } else {
    const root = new SkiaSGRoot(Skia);
    await act(async () => void root.render(props.children));
    root.drawOnCanvas(surface.getCanvas());
    await act(async () => void root.unmount());
  }
  const pixels = surface.makeImageSnapshot().readPixels();
  surface.dispose();
  return (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...pixels.subarray(start, start + 4)];
  };
}
