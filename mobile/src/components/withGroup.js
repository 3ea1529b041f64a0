import { useGroup, useGroups } from '../stores/groups';
import Gone from './Gone';

/** For screens about the group in `route.params.groupId`, which the user can be removed from. */
export default function withGroup(GroupScreen) {
  return function WithGroup(props) {
    const group = useGroup(props.route.params.groupId);
    const load = useGroups((state) => state.load);
    return group ? (
      <GroupScreen key={group.id} group={group} {...props} />
    ) : (
      <Gone thing="group" load={load} />
    );
  };
}
