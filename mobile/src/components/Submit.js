import Action from './Action';
import { ErrorNotice } from './Notice';

export default function Submit({ form, disabled = false, children = 'Save' }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Action
        kind="main"
        onPress={form.submit}
        busy={form.isSubmitting}
        disabled={disabled || form.hasErrors}
      >
        {children}
      </Action>
    </>
  );
}
