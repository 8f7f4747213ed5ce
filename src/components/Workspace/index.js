import Save from 'lucide-react-native/icons/save';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { findSketch } from '../../sketches';
import { showToast } from '../../stores/toastStore';
import { currentBrush } from '../../stores/toolStore';
import { Chip } from '../Chip';
import { Dialog } from '../Dialog';
import { DrawingSurface } from '../DrawingSurface';
import { IconButton } from '../IconButton';
import { DeskNotice } from './DeskNotice';
import { HistoryButtons } from './HistoryButtons';
import { useHistoryControls } from './useHistoryControls';
import { useLeaveGuard } from './useLeaveGuard';
import { WorkspaceFrame } from './WorkspaceFrame';

// An open canvas with its controls, solo or shared. `notice` is a Banner's props.
export function Workspace({ canvas, record, heading, extraAction, toolbarExtra, notice, partnerName }) {
  const { drawing, autosave, sketchId } = canvas;
  const surface = useRef(null);
  const [zoom, setZoom] = useState(1);
  const problem = useStore(autosave.store, (state) => state.problem);
  const { undo, redo } = useHistoryControls(drawing, surface);
  const leaveDialog = useLeaveGuard(autosave, surface);
  const sketch = findSketch(sketchId);
  const banner = problem ? { tone: 'error', text: problem } : notice;
  const zoomText = `${Number(zoom.toFixed(1))}×`;

  async function save() {
    const isBlank = drawing.store.getState().strokes.length === 0;
    if (await autosave.save()) showToast(isBlank ? 'Draw something first' : 'Saved to Gallery');
    else showToast(autosave.store.getState().problem);
  }

  return (
    <WorkspaceFrame
      heading={heading}
      hasSketch={Boolean(sketch)}
      toolbarExtra={toolbarExtra}
      actions={
        <>
          <HistoryButtons drawing={drawing} undo={undo} redo={redo} />
          <IconButton icon={Save} label="Save" onPress={save} />
          {extraAction}
        </>
      }
    >
      <DrawingSurface
        ref={surface}
        drawing={drawing}
        sketch={sketch}
        getBrush={currentBrush}
        placeholderUri={record?.thumbnailUri}
        partnerName={partnerName}
        onUndo={undo}
        onRedo={redo}
        onZoom={setZoom}
      />
      {banner && <DeskNotice key={banner.text} {...banner} />}
      {zoomText !== '1×' && (
        <Chip
          role="button"
          label={zoomText}
          aria-label={`Zoom ${zoomText}, reset`}
          onPress={() => surface.current.resetView()}
          style={styles.zoom}
        />
      )}
      <Dialog {...leaveDialog} />
    </WorkspaceFrame>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, paddingHorizontal: spacing.md },
});
