import Action from './Action';
import { ErrorNotice } from './Notice';
import Quiet from './Quiet';

export default function Submit({ form, disabled = false, children = 'Save' }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Action kind="main" onPress={form.submit} busy={form.isSubmitting} disabled={disabled}>
        {children}
      </Action>
      {/* The field at fault may have scrolled out of sight. */}
      {form.hasErrors && form.formState.isSubmitted && (
        <Quiet tone="danger">Correct what is marked above.</Quiet>
      )}
    </>
  );
}
