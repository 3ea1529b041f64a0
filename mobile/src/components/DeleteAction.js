import useAction from '../hooks/useAction';
import { confirm } from '../stores/feedback';
import Action from './Action';
import { ErrorNotice } from './Notice';

/** A button that asks `title` and `message` first, and shows why if deleting fails. */
export default function DeleteAction({ title, message, onDelete, children }) {
  const { run, busy, error } = useAction();
  async function ask() {
    if (await confirm({ title, message, action: 'Delete' })) await run(onDelete);
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Action kind="danger" busy={busy} onPress={ask}>
        {children}
      </Action>
    </>
  );
}
