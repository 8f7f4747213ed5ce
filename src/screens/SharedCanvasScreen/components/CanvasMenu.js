import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';

export function CanvasMenu({ onNewCanvas, onPickSketch }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choosing = (act) => () => {
    close();
    act();
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setOpen(true)} />
      <Dialog
        visible={isOpen}
        title="Start something new"
        message="This drawing stays in both your galleries."
        onClose={close}
        actions={[
          { label: 'Color a sketch', icon: Palette, onPress: choosing(onPickSketch) },
          { label: 'New canvas', icon: FilePlus, kind: 'secondary', onPress: choosing(onNewCanvas) },
          { label: 'Cancel', kind: 'text', onPress: close },
        ]}
      />
    </>
  );
}
