import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useAction from '../../hooks/useAction';
import useServerNow from '../../hooks/useServerNow';
import { unattended } from '../../services/unattended';
import { memberOf, useGroups } from '../../stores/groups';
import { useMyId } from '../../stores/profile';

/** Follows one member at a time, for as long as the map is open or until the server's limit. */
export default function useFollowing(group) {
  const follow = useGroups((state) => state.follow);
  const unfollow = useGroups((state) => state.unfollow);
  const myId = useMyId();
  const now = useServerNow();
  const [chosenId, setChosenId] = useState(null);
  const { run, error } = useAction();

  useFocusEffect(
    useCallback(() => {
      if (!chosenId) return undefined;
      return () => {
        setChosenId((id) => (id === chosenId ? null : id));
        unattended(unfollow(group.id, chosenId));
      };
    }, [chosenId, group.id, unfollow]),
  );

  const lasts = memberOf(group, chosenId)?.followers.some(
    ({ userId, until }) => userId === myId && Date.parse(until) > now,
  );
  return {
    error,
    userId: lasts ? chosenId : null,
    set: (userId) =>
      run(async () => {
        if (userId) await follow(group.id, userId);
        setChosenId(userId);
      }),
  };
}
