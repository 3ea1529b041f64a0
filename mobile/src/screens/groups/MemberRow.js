import { memberName, sideOfZone } from '@tracker/shared';
import { StyleSheet } from 'react-native';
import Avatar from '../../components/Avatar';
import { Chip } from '../../components/Choices';
import Line, { Grow } from '../../components/Line';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import { usePin } from '../../stores/groups';
import { useMyId, useUnits } from '../../stores/profile';
import { space } from '../../theme';
import { isStale, pinDetails, pinStatus } from '../../wording/people';

export default function MemberRow({ group, member, place, now, isSelected, following, onSelect }) {
  const pin = usePin(group.id, member.userId);
  const units = useUnits();
  const isMe = member.userId === useMyId();
  const status = pinStatus(member, pin, now);
  const zone = pin && group.zones.find((candidate) => sideOfZone(candidate, pin) === 'inside');
  const isFollowed = following.userId === member.userId;
  const name = memberName(member);

  function toggleFollowing() {
    onSelect({ userId: member.userId });
    following.set(isFollowed ? null : member.userId);
  }

  return (
    <Line gap={0} style={styles.line}>
      <Grow>
        <Row
          testID={`member-${name}`}
          left={<Avatar name={name} place={place} isFaded={!pin || isStale(pin, now)} />}
          title={`${name}${isMe ? ' (you)' : ''}${zone ? ` · ${isStale(pin, now) ? 'was at' : 'at'} ${zone.name}` : ''}`}
          right={null}
          onPress={() => onSelect(isSelected ? {} : { userId: member.userId })}
        >
          <Quiet tone={status.tone === 'warning' ? 'warning' : 'neutral'}>{status.text}</Quiet>
          {pin && <Quiet variant="bodySmall">{pinDetails(member, pin, units)}</Quiet>}
        </Row>
      </Grow>
      {pin && !isMe && (
        <Chip
          label={isFollowed ? 'Following' : 'Follow'}
          aria-label={`${isFollowed ? 'Stop following' : 'Follow'} ${name}`}
          isSelected={isFollowed}
          onPress={toggleFollowing}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { paddingRight: space.m },
});
