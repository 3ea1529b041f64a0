import moment from 'moment';
import { useState } from 'react';
import Choices, { Chip } from '../../components/Choices';
import DatePicker from '../../components/DatePicker';
import Line from '../../components/Line';
import Quiet from '../../components/Quiet';
import Sheet from '../../components/Sheet';
import { formatDay, toDay } from '../../wording/time';
import { CATEGORY_CHOICES } from '../../wording/trips';

const period = (unit, back) => {
  const within = moment().subtract(back, unit);
  return { from: toDay(within.startOf(unit)), to: toDay(within.endOf(unit)) };
};

const PRESETS = {
  'This month': ['month', 0],
  'Last month': ['month', 1],
  'This year': ['year', 0],
  'Last year': ['year', 1],
};

function rangeLabel({ from, to }) {
  if (!from) return 'All dates';
  return from === to
    ? formatDay(from)
    : `${moment(from).format('MMM D')} – ${moment(to).format('MMM D, YYYY')}`;
}

export default function TripFilters({ filter, onChange }) {
  const [isChoosingRange, setChoosingRange] = useState(false);
  const isByDate = filter.sort === 'date';

  function setRange(range) {
    setChoosingRange(false);
    onChange({ ...filter, ...range });
  }

  return (
    <>
      <Choices
        label="Category"
        isLabelHidden
        scrolls
        options={[{ value: undefined, label: 'All' }, ...CATEGORY_CHOICES]}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <Line wrap>
        <Chip
          icon="calendar-range"
          label={rangeLabel(filter)}
          isSelected={Boolean(filter.from)}
          onPress={() => setChoosingRange(true)}
        />
        <Chip
          icon="sort"
          label={isByDate ? 'Newest first' : 'Longest first'}
          onPress={() => onChange({ ...filter, sort: isByDate ? 'distance' : 'date' })}
        />
      </Line>
      {isChoosingRange && (
        <RangeSheet filter={filter} onChoose={setRange} onDismiss={() => setChoosingRange(false)} />
      )}
    </>
  );
}

function RangeSheet({ filter, onChoose, onDismiss }) {
  const [range, setRange] = useState(() =>
    filter.from ? { from: filter.from, to: filter.to } : period('month', 0),
  );
  const isWhole = Boolean(range.from && range.to);
  const isBackwards = isWhole && range.from > range.to;
  return (
    <Sheet
      title="Dates"
      onDismiss={onDismiss}
      action={{ label: 'Apply', disabled: !isWhole || isBackwards, onPress: () => onChoose(range) }}
    >
      <Line wrap>
        <Chip label="All dates" onPress={() => onChoose({ from: undefined, to: undefined })} />
        {Object.entries(PRESETS).map(([label, preset]) => (
          <Chip key={label} label={label} onPress={() => onChoose(period(...preset))} />
        ))}
      </Line>
      <DatePicker
        label="From"
        value={range.from}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DatePicker label="To" value={range.to} onChange={(to) => setRange({ ...range, to })} />
      {isBackwards && <Quiet tone="danger">The last day is before the first.</Quiet>}
    </Sheet>
  );
}
