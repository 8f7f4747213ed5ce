import { useNameForm } from '../../../hooks/useNameForm';
import { Step } from './Step';

export function NameStep({ signIn }) {
  const form = useNameForm({ onSaved: signIn.onNamed });
  return (
    <Step
      title="What's your name?"
      hint="Only your partners see it. A nickname is fine."
      field={form.field}
      action={{ label: 'Continue', busy: form.isBusy, onPress: form.save }}
      links={[{ label: 'Skip', onPress: signIn.onNamed }]}
    />
  );
}
