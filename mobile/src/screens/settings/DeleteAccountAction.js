import { otherOrganizer } from '@tracker/shared';
import DeleteAction from '../../components/DeleteAction';
import { useAccount } from '../../stores/accountStore';
import { useGroups } from '../../stores/groups';
import { deleteAccount } from '../../stores/signIn';

export default function DeleteAccountAction() {
  const account = useAccount();
  const groups = useGroups((state) => state.groups) ?? [];
  const ending = groups
    .filter((group) => !otherOrganizer(group, account.user.id))
    .map(({ name }) => name);
  const forOthers =
    ending.length > 0
      ? ` You are the last organizer of ${ending.join(', ')}, which will end for everyone.`
      : '';

  return (
    <DeleteAction
      title="Delete your account?"
      message={`Your vehicles, trips, records, positions and chats are deleted from the server, and you leave every group.${forOthers} This cannot be undone.`}
      onDelete={() => deleteAccount(account)}
    >
      Delete account
    </DeleteAction>
  );
}
