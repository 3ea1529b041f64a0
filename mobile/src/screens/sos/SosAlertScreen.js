import { useFocusEffect } from '@react-navigation/native';
import { formatPlace, SOS_ADVICE } from '@tracker/shared';
import { useCallback } from 'react';
import { useTheme } from 'react-native-paper';
import Action from '../../components/Action';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Loadable from '../../components/Loadable';
import { MapLine, MapPin } from '../../components/map';
import { MapToken, ZoneMark } from '../../components/map/MapMarks';
import PersonMark from '../../components/map/PersonMark';
import MapCard from '../../components/MapCard';
import Notice, { ErrorNotice } from '../../components/Notice';
import Quiet from '../../components/Quiet';
import ReachActions from '../../components/ReachActions';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useRefresh from '../../hooks/useRefresh';
import useServerNow from '../../hooks/useServerNow';
import { confirm } from '../../stores/feedback';
import { useGroups } from '../../stores/groups';
import { useInbox } from '../../stores/inbox';
import { useMyId } from '../../stores/profile';
import { useSos } from '../../stores/sos';
import { describeAnswers, describeEnding, describeSosPlace } from '../../wording/sos';
import { formatRecent } from '../../wording/time';
import EmergencyCall from './EmergencyCall';

export default function SosAlertScreen({ route }) {
  const { id, alertId } = route.params;
  const { calls, loadOne, setViewed } = useSos((state) => state);
  const alert = useInbox(({ alerts }) => alerts?.find((each) => each.id === alertId));
  const request = useRefresh(async () => id && loadOne(id), { key: id, frames: 'sos.changed' });
  useFocusEffect(
    useCallback(() => {
      setViewed(id);
      return () => setViewed(null);
    }, [id, setViewed]),
  );
  const isGone = request.error?.status === 404;
  const sos = isGone ? null : calls[id];

  return (
    <Screen title={sos ? `SOS from ${sos.displayName}` : 'SOS'}>
      {/* With no signal, the alert's own words are all that the phone has. */}
      {!sos && !isGone && alert && (
        <Notice tone="danger" icon="alarm-light" title={alert.title}>
          {alert.body}
        </Notice>
      )}
      {isGone && (
        <EmptyState
          icon="alarm-light-off"
          tone="neutral"
          title="This SOS is gone"
          message="It is too old, or you no longer share a group with its sender."
        />
      )}
      {id && !isGone && (
        <Loadable data={sos} request={request}>
          {() => <Call sos={sos} />}
        </Loadable>
      )}
    </Screen>
  );
}

function Call({ sos }) {
  const { answer, close } = useSos((state) => state);
  const myId = useMyId();
  const now = useServerNow();
  const { run, busy, error } = useAction();
  const { id, displayName: name, places, state } = sos;
  const isOpen = state === 'open';
  const answers = describeAnswers(sos, myId);
  const ending = !isOpen && describeEnding(sos);

  async function askToClose() {
    const message = `Do so only if you know that ${name} is safe. Everyone who was told will hear that it is over.`;
    if (await confirm({ title: 'Close this SOS?', message, action: 'Close it' })) await close(id);
  }

  return (
    <>
      {ending && <Notice {...ending}>{ending.text}</Notice>}
      <ReachActions name={name} phone={sos.phone} place={places.at(-1)} />
      {places.length > 0 && <SosMap sos={sos} />}
      <Card flush tone={isOpen ? 'danger' : undefined}>
        {places.length === 0 && (
          <Row
            icon="map-marker-off"
            title="No position"
            detail={`They asked for help at ${formatRecent(sos.at)}.`}
          />
        )}
        {[...places].reverse().map((place, i) => (
          <Row
            key={i}
            icon={i === 0 ? 'map-marker' : 'alarm-light'}
            title={describeSosPlace(place, now)}
            detail={[
              i === places.length - 1 && `Asked for help at ${formatRecent(sos.at)}`,
              place.name && formatPlace(place),
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
        {answers && <Row icon="hand-back-right" tone="good" title={answers} />}
      </Card>
      <ErrorNotice error={error} />
      {isOpen && (
        <>
          {sos.userId !== myId && !sos.answers.some(({ userId }) => userId === myId) && (
            <Action
              kind="soft"
              icon="hand-back-right"
              busy={busy === 'answer'}
              onPress={() => run(() => answer(id), 'answer')}
            >
              {"I'm on it"}
            </Action>
          )}
          <Quiet>
            {SOS_ADVICE}
            {now > Date.parse(sos.sharingUntil) && ' Their phone has stopped sending its position.'}
          </Quiet>
          <EmergencyCall />
          {sos.mayEnd && (
            <Action kind="danger" onPress={() => run(askToClose, 'close')}>
              Close this SOS
            </Action>
          )}
        </>
      )}
    </>
  );
}

function SosMap({ sos: { places, displayName } }) {
  const { colors } = useTheme();
  const groups = useGroups((state) => state.groups) ?? [];
  const newest = places.at(-1);
  return (
    <MapCard label="Where the SOS was sent" frame={places} frameKey={formatPlace(newest)}>
      {groups
        .flatMap(({ zones }) => zones)
        .map((zone) => (
          <ZoneMark key={zone.id} zone={zone} />
        ))}
      {places.length > 1 && <MapLine points={places} color={colors.error} />}
      {places.length > 1 && (
        <MapPin place={places[0]} label="Their earlier position" layer={1}>
          <MapToken icon="alarm-light" />
        </MapPin>
      )}
      <PersonMark name={displayName} place={newest} />
    </MapCard>
  );
}
