import Action from './Action';
import { ErrorNotice } from './Notice';

export default function Submit({ form, children = 'Save' }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Action kind="main" onPress={form.submit} busy={form.isSubmitting} disabled={form.hasErrors}>
        {children}
      </Action>
    </>
  );
}
