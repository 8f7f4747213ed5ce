import { useMutation } from '@tanstack/react-query';
import { Dialog } from '../../../components/Dialog';
import { InlineError } from '../../../components/InlineError';
import { deleteAccount } from '../../../stores/accountStore';
import { showToast } from '../../../stores/toastStore';

export function DeleteAccountDialog({ onClose }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Account deleted'),
  });
  return (
    <Dialog
      visible
      title="Delete your account?"
      message="Your pairs, shared canvases and chats are removed from the server for good. The artworks in your gallery stay."
      onClose={onClose}
      actions={[
        { label: 'Delete', busy: isPending, onPress: () => mutate() },
        { label: 'Cancel', kind: 'secondary', onPress: onClose },
      ]}
    >
      <InlineError text={error?.message} />
    </Dialog>
  );
}
