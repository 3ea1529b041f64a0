import Card from '../../components/Card';
import DatePicker from '../../components/DatePicker';
import Quiet from '../../components/Quiet';
import SwitchRow from '../../components/SwitchRow';
import TimeZonePicker from '../../components/TimeZonePicker';
import { ownTimeZone } from '../../wording/time';

export default function NightHoursField({ night, error, onChange }) {
  const setter = (name) => (value) => onChange({ ...night, [name]: value });
  return (
    <>
      <Card flush>
        <SwitchRow
          title="Night hours"
          detail="Leaving in them is an urgent alert."
          isOn={Boolean(night)}
          onChange={(isOn) =>
            onChange(isOn ? { from: '23:00', to: '05:00', timeZone: ownTimeZone() } : null)
          }
        />
      </Card>
      {night && (
        <>
          <DatePicker label="Night from" mode="time" value={night.from} onChange={setter('from')} />
          <DatePicker label="Until" mode="time" value={night.to} onChange={setter('to')} />
          {error && <Quiet tone="danger">{error}</Quiet>}
          <TimeZonePicker value={night.timeZone} onChange={setter('timeZone')} />
        </>
      )}
    </>
  );
}
