import { countOf, FINDINGS, formatVolts } from '@tracker/shared';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Icon from '../../components/Icon';
import Line, { Grow } from '../../components/Line';
import Loadable from '../../components/Loadable';
import Quiet from '../../components/Quiet';
import useRefresh from '../../hooks/useRefresh';
import { useGarage, useReport } from '../../stores/garage';
import { space } from '../../theme';
import BatteryChart from './BatteryChart';

const RANGES = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export default function BatteryCard({ vehicle, health }) {
  const [range, setRange] = useState('week');
  const chart = useReport(vehicle.id, range);
  const loadChart = useGarage((state) => state.loadChart);
  const request = useRefresh(() => loadChart(vehicle.id, range), {
    key: `${range} ${vehicle.lastReadingAt}`,
  });

  return (
    <Card>
      <Line gap={space.l}>
        <Icon name="car-battery" size={24} />
        <Grow>
          <Text variant="bodyLarge">Battery</Text>
          {health.battery && (
            <Quiet>{health.ignition.on ? 'With the engine running' : 'With the engine off'}</Quiet>
          )}
        </Grow>
        {health.battery && <Text variant="headlineSmall">{formatVolts(health.battery.volts)}</Text>}
      </Line>
      {health.openIssues[FINDINGS.weakeningBattery] && health.daysUntilFlat && (
        <Quiet tone="warning">
          At this rate it is too flat to start in about {countOf(health.daysUntilFlat, 'day')}.
        </Quiet>
      )}
      <Choices
        label="Chart range"
        isLabelHidden
        options={RANGES}
        value={range}
        onChange={setRange}
      />
      <Loadable data={chart} request={request}>
        {() =>
          chart.points.length > 0 ? (
            <BatteryChart chart={chart} />
          ) : (
            <Quiet>The chart starts with the first battery reading.</Quiet>
          )
        }
      </Loadable>
    </Card>
  );
}
