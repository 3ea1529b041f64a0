import { DAY, distanceM, HOUR, memberName, MINUTE, placesToWatch } from '@tracker/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import Avatar from '../../components/Avatar';
import IconAction from '../../components/IconAction';
import { KeepCentered, MapCanvas, MapCircle, MapLine, MapPin } from '../../components/map';
import { MapLabel, MapToken, ZoneMark } from '../../components/map/MapMarks';
import useServerNow from '../../hooks/useServerNow';
import { useGroups, usePin, useTrail } from '../../stores/groups';
import { radius, space } from '../../theme';
import { isStale } from '../../wording/people';

const TOGETHER_M = 40;
const PIN_SPACING = 44;

/** Each pin watches its own pings, so a ping redraws that pin and never this component. */
export default function GroupMap({ group, selected, followedId, onSelect }) {
  const readPin = useGroups((state) => state.readPin);
  const placedIds = useGroups(
    useShallow(() =>
      group.members.map(({ userId }) => userId).filter((userId) => readPin(group.id, userId)),
    ),
  );
  const [reframings, setReframings] = useState(0);
  const { colors } = useTheme();

  const parkedCars = group.cars.filter(({ isParked }) => isParked);
  const places = placesToWatch(group.zones, group.journeys);
  const focus =
    readPin(group.id, selected.userId) ??
    parkedCars.find(({ vehicleId }) => vehicleId === selected.vehicleId);
  const everything = [...placedIds.map((userId) => readPin(group.id, userId)), ...places];

  function showEveryone() {
    onSelect({});
    setReframings(reframings + 1);
  }

  return (
    <View style={styles.map}>
      <MapCanvas
        label="Group map"
        frame={focus ? [focus] : everything}
        frameKey={[
          placedIds,
          selected.userId,
          selected.vehicleId,
          places.length,
          reframings,
        ].join()}
        style={styles.canvas}
      >
        {places.map((zone) => (
          <ZoneMark key={zone.id} zone={zone} />
        ))}
        {parkedCars.map((car) => (
          <MapPin
            key={car.vehicleId}
            place={car}
            label={`${car.name}, parked`}
            layer={1}
            onPress={() => onSelect({ vehicleId: car.vehicleId })}
          >
            <MapToken icon="car" />
          </MapPin>
        ))}
        {group.members.map((member, place) => (
          <MemberPin
            key={member.userId}
            group={group}
            member={member}
            place={place}

            isFollowed={member.userId === followedId}
            onSelect={onSelect}
          />
        ))}
      </MapCanvas>
      {everything.length === 0 && (
        <View style={styles.note}>
          <MapLabel>No positions yet</MapLabel>
        </View>
      )}

      <View style={[styles.reframe, { backgroundColor: colors.background }]}>
        <IconAction icon="fit-to-screen-outline" label="Show everyone" onPress={showEveryone} />
      </View>
    </View>
  );
}

function MemberPin({ group, member, place, isFollowed, onSelect }) {
  const pin = usePin(group.id, member.userId);
  const shift = useGroups(({ readPin }) =>
    sidestep(
      group.members.map(({ userId }) => readPin(group.id, userId)),
      place,
    ),
  );
  const trail = useTrail(group.id, member.userId);
  const { people } = useTheme();
  const now = useServerNow();
  if (!pin) return null;

  const color = people[place % people.length];
  const isFresh = now - Date.parse(pin.at) < 2 * MINUTE;
  return (
    <>
      <MapCircle place={pin} radiusM={pin.accuracy} color={color} hasEdge={false} />
      {isFollowed && trail && <MapLine points={trail} color={color} />}
      {isFollowed && <KeepCentered place={pin} />}
      <MapPin
        place={pin}
        label={`${memberName(member)} on the map`}
        layer={2}
        onPress={() => onSelect({ userId: member.userId })}
      >
        <View
          testID={`pin-${memberName(member)}`}
          style={[
            styles.pin,
            shift > 0 ? { paddingLeft: 2 * shift } : { paddingRight: -2 * shift },
          ]}
        >
          <MapToken>
            <Avatar name={memberName(member)} place={place} size={38} isFaded={isStale(pin, now)} />
          </MapToken>
          <MapLabel>
            {isFresh
              ? memberName(member)
              : `${memberName(member)} · ${formatShortAge(pin.at, now)}`}
          </MapLabel>
        </View>
      </MapPin>
    </>
  );
}

/** People in one house would hide each other, so their pins stand side by side. Gives points to shift. */
function sidestep(pins, place) {
  const together = pins
    .map((pin, i) => (pin && pins[place] && distanceM(pin, pins[place]) < TOGETHER_M ? i : null))
    .filter((i) => i !== null);
  return together.length > 1
    ? (together.indexOf(place) - (together.length - 1) / 2) * PIN_SPACING
    : 0;
}

function formatShortAge(at, now) {
  const age = now - Date.parse(at);
  const [unit, name] = [
    [DAY, 'd'],
    [HOUR, 'h'],
  ].find(([length]) => age >= length) ?? [MINUTE, 'min'];
  return `${Math.floor(age / unit)} ${name}`;
}

const styles = StyleSheet.create({
  map: { flex: 0.85 },
  canvas: { flex: 1 },
  note: { position: 'absolute', top: '45%', alignSelf: 'center' },

  reframe: { position: 'absolute', top: space.s, right: space.s, borderRadius: radius.pill },
  // The padding matches the label below, which keeps the avatar itself on the position.
  pin: { alignItems: 'center', paddingTop: 18 },
});
