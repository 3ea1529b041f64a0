import { skipSchema } from '@tracker/shared';
import { useState } from 'react';
import Card from '../../components/Card';
import DatePicker from '../../components/DatePicker';
import IconAction from '../../components/IconAction';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { formatSkip } from '../../wording/groupRules';

/** The days off of an expected arrival. */
export default function SkipsField({ skips, today, error, onChange }) {
  const [draft, setDraft] = useState(null);
  const problem = draft && skipSchema.safeParse(draft).error?.issues[0].message;
  const isTodaySkipped = skips.some(({ from, to }) => from <= today && today <= to);

  function add(skip) {
    onChange([...skips, skip].sort((a, b) => a.from.localeCompare(b.from)));
    setDraft(null);
  }

  return (
    <>
      <Card flush>
        {skips.map((skip, i) => (
          <Row
            key={i}
            icon="calendar-remove"
            title={`Skips: ${formatSkip(skip)}`}
            right={
              <IconAction
                icon="close"
                label={`Do not skip ${formatSkip(skip)}`}
                onPress={() => onChange(skips.filter((other) => other !== skip))}
              />
            }
          />
        ))}
        {!isTodaySkipped && (
          <Row
            icon="plus"
            title="Skip today"
            right={null}
            onPress={() => add({ from: today, to: today })}
          />
        )}
        <Row
          icon="plus"
          title="Skip other days"
          right={null}
          onPress={() => setDraft({ from: today, to: today })}
        />
      </Card>
      {error && <Quiet tone="danger">{error}</Quiet>}
      {draft && (
        <Sheet
          title="Skip these days"
          onDismiss={() => setDraft(null)}
          action={{ label: 'Skip', disabled: Boolean(problem), onPress: () => add(draft) }}
        >
          <DatePicker
            label="From"
            min={today}
            value={draft.from}
            onChange={(from) => setDraft({ ...draft, from })}
          />
          <DatePicker
            label="Through"
            min={today}
            value={draft.to}
            onChange={(to) => setDraft({ ...draft, to })}
          />
          {Boolean(problem && draft.from && draft.to) && <Quiet tone="danger">{problem}</Quiet>}
        </Sheet>
      )}
    </>
  );
}
