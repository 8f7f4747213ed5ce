import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { useNameForm } from '../../../hooks/useNameForm';

export function NameDialog({ name, onClose }) {
  const form = useNameForm({ initialText: name, onSaved: onClose });
  return (
    <Dialog
      visible
      title="Display name"
      message="Only your partners see it."
      onClose={onClose}
      actions={[
        { label: 'Save', busy: form.isBusy, onPress: form.save },
        { label: 'Cancel', kind: 'secondary', onPress: onClose },
      ]}
    >
      <TextField selectTextOnFocus {...form.field} />
    </Dialog>
  );
}
