import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Dialog } from '../../../components/Dialog';

export function SessionGoneDialog({ canvas }) {
  const navigation = useNavigation();
  const soloCopyId = useStore(canvas.ending, (state) => state.soloCopyId);
  const problem = useStore(canvas.autosave.store, (state) => state.problem);
  const leave = () => navigation.goBack();
  const continueAlone = {
    label: 'Continue alone',
    busy: !soloCopyId,
    onPress: () => navigation.replace('SoloCanvas', { artworkId: soloCopyId }),
  };
  const hasCopy = soloCopyId !== null && !problem;

  return (
    <Dialog
      visible
      title="This canvas is no longer shared"
      message={
        problem ?? `You are not paired any more.${hasCopy ? ' The drawing stays in your Gallery.' : ''}`
      }
      onClose={leave}
      actions={[...(hasCopy ? [continueAlone] : []), { label: 'Close', kind: 'text', onPress: leave }]}
    />
  );
}
