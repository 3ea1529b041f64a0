import {
  distanceToZoneM,
  formatDistance,
  journeyProgress,
  memberName,
  MINUTE,
  toIso,
} from '@tracker/shared';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Line, { Grow } from '../../components/Line';
import { ErrorNotice } from '../../components/Notice';
import ProgressLine from '../../components/ProgressLine';
import useAction from '../../hooks/useAction';
import { memberOf, useGroups, usePin } from '../../stores/groups';
import { useMyId, useUnits } from '../../stores/profile';
import { space } from '../../theme';
import { formatAge, formatClock } from '../../wording/time';

const MORE_MINUTES = 15;

const LOOKS = {
  underWay: { tone: 'info', icon: 'navigation-variant' },
  asked: { tone: 'warning', icon: 'clock-alert' },
  late: { tone: 'danger', icon: 'clock-alert' },
};

export default function JourneyCard({ group, journey, now }) {
  const postponeJourney = useGroups((state) => state.postponeJourney);
  const cancelJourney = useGroups((state) => state.cancelJourney);
  const pin = usePin(group.id, journey.userId);
  const units = useUnits();
  const isMine = journey.userId === useMyId();
  const { run, busy, error } = useAction();

  const zone = group.zones.find(({ id }) => id === journey.zoneId);
  const { tone, icon } = LOOKS[journey.state];
  const who = isMine ? 'You are' : `${memberName(memberOf(group, journey.userId))} is`;
  const status = {
    underWay: journey.expectedArrivalId ? 'expected at' : 'on the way to',
    asked: 'due at',
    late: 'late to',
  }[journey.state];
  const remainingM = pin && distanceToZoneM(zone, pin);
  const addTime = () =>
    postponeJourney(
      journey.id,
      toIso(Math.max(Date.now(), Date.parse(journey.expectBy)) + MORE_MINUTES * MINUTE),
    );

  return (
    <Card tone={tone}>
      <Line gap={space.m}>
        <Icon name={icon} tone={tone} size={26} />
        <Grow>
          <Text variant="titleMedium">{`${who} ${status} ${zone.name}`}</Text>
          <Text variant="bodyMedium">
            By {formatClock(journey.expectBy)} ·{' '}
            {pin
              ? `${formatDistance(remainingM / 1000, units)} to go, seen ${formatAge(pin.at, now)}`
              : 'no position'}
          </Text>
        </Grow>
      </Line>
      {pin && journey.startDistanceM > 0 && (
        <ProgressLine
          label={`The way to ${zone.name}`}
          tone={tone}
          progress={journeyProgress(journey, remainingM)}
        />
      )}
      {isMine && (
        <Line wrap>
          <Action
            busy={busy === 'add'}
            onPress={() => run(addTime, 'add')}
          >{`Add ${MORE_MINUTES} min`}</Action>
          <Action
            busy={busy === 'cancel'}
            onPress={() => run(() => cancelJourney(journey.id), 'cancel')}
          >
            Not going
          </Action>
        </Line>
      )}
      <ErrorNotice error={error} />
    </Card>
  );
}
