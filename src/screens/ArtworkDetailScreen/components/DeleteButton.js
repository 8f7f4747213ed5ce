import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { InlineError } from '../../../components/InlineError';
import { deleteArtwork } from '../../../services/artworks';
import { showToast } from '../../../stores/toastStore';

export function DeleteButton({ artworkId, title }) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const deletion = useMutation({
    mutationFn: () => deleteArtwork(artworkId),
    onSuccess() {
      close();
      if (navigation.isFocused()) navigation.goBack();
      showToast('Artwork deleted');
    },
  });

  return (
    <>
      <Button kind="text" label="Delete" icon={Trash} onPress={() => setAsking(true)} />
      <Dialog
        visible={isAsking}
        title="Delete this artwork?"
        message={`${title ? `“${title}”` : 'It'} will be removed from this device. This can’t be undone.`}
        onClose={close}
        actions={[
          { label: 'Delete artwork', busy: deletion.isPending, onPress: () => deletion.mutate() },
          { label: 'Cancel', kind: 'secondary', onPress: close },
        ]}
      >
        <InlineError text={deletion.error?.message} />
      </Dialog>
    </>
  );
}
