import { FlashList } from '@shopify/flash-list';
import { countOf, formatDistance, tripsCsv, vehicleName } from '@tracker/shared';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import EmptyState from '../../components/EmptyState';
import IconAction from '../../components/IconAction';
import Loadable from '../../components/Loadable';
import { ErrorNotice } from '../../components/Notice';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useRefresh from '../../hooks/useRefresh';
import { shareCsv } from '../../services/platform/share';
import { unattended } from '../../services/unattended';
import { useGarage } from '../../stores/garage';
import { useIsOnline } from '../../stores/live';
import { useUnits } from '../../stores/profile';
import { listKey } from '../../stores/tripLists';
import { ALL_TRIPS, useTripList, useTrips } from '../../stores/trips';
import { FAB_CLEARANCE, space } from '../../theme';
import DayStrip from './DayStrip';
import TripFilters from './TripFilters';
import TripRecorderCard from './TripRecorderCard';
import TripRow from './TripRow';

export default function TripsScreen({ navigation }) {
  const [filter, setFilter] = useState(ALL_TRIPS);
  const { load, loadMore, fetchAll } = useTrips((state) => state);
  const vehicles = useGarage((state) => state.vehicles);
  const units = useUnits();
  const isOnline = useIsOnline();
  const request = useRefresh(() => load(filter), {
    key: listKey(filter),
    frames: 'trip.changed vehicle.changed',
  });
  const list = useTripList(filter, { isCacheEnough: !isOnline });
  const exporting = useAction();

  const names = useMemo(
    () => new Map(vehicles?.map((vehicle) => [vehicle.id, vehicleName(vehicle)])),
    [vehicles],
  );
  const open = useCallback((id) => navigation.navigate('TripDetail', { id }), [navigation]);
  const isFiltered = Boolean(filter.from || filter.category);

  async function exportCsv() {
    const name = ['trips', filter.category, filter.from, filter.to].filter(Boolean).join('-');
    await shareCsv(
      `${name}.csv`,
      tripsCsv(await fetchAll(filter), { units, nameOfVehicle: (id) => names.get(id) }),
    );
  }

  const header = (
    <View style={styles.header}>
      <TripRecorderCard />
      <DayStrip filter={filter} onChange={setFilter} />
      <TripFilters filter={filter} onChange={setFilter} />
      <ErrorNotice error={exporting.error} />
      <Loadable data={list} request={request}>
        {({ totals, isPartial }) =>
          totals.count > 0 ? (
            <Text variant="titleMedium">
              {countOf(totals.count, 'trip')} · {formatDistance(totals.distance, units)}
              {isPartial ? ' on this phone' : ''}
            </Text>
          ) : (
            <EmptyState
              icon="map-marker-path"
              title={isFiltered || isPartial ? 'No trips here' : 'No trips yet'}
              message={
                (isPartial && 'None is on this phone. There may be some on the server.') ||
                (isFiltered
                  ? 'Try other dates or another category.'
                  : 'Start one before you drive. With a paired device, they start by themselves.')
              }
            />
          )
        }
      </Loadable>
    </View>
  );

  return (
    <Screen
      fixed
      title="Trips"
      actions={
        <IconAction
          icon="export-variant"
          label="Export CSV"
          disabled={!list?.items.length}
          loading={Boolean(exporting.busy)}
          onPress={() => exporting.run(exportCsv)}
        />
      }
      fab={{
        label: 'Add a missed trip',
        onPress: () => navigation.navigate('MissedTrip', { category: filter.category }),
      }}
    >
      <FlashList
        data={list?.items ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TripRow trip={item} carName={names.get(item.vehicleId)} onOpen={open} />
        )}
        ListHeaderComponent={header}
        onEndReached={() => unattended(loadMore(filter))}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingBottom: space.m },
  list: { paddingHorizontal: space.l, paddingBottom: FAB_CLEARANCE },
});
