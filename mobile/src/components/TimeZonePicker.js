import { useState } from 'react';
import useAction from '../hooks/useAction';
import { useAccount } from '../stores/accountStore';
import { formatTimeZone, ownTimeZone } from '../wording/time';
import Card from './Card';
import { TextBox } from './Field';
import { ErrorNotice } from './Notice';
import Quiet from './Quiet';
import Row from './Row';
import Sheet from './Sheet';

const MOST_SHOWN = 30;

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();

export default function TimeZonePicker({ value, onChange }) {
  const { api } = useAccount();
  const [names, setNames] = useState(null);
  const { run, error } = useAction();

  function choose(name) {
    onChange(name);
    setNames(null);
  }

  return (
    <>
      <Card flush>
        <Row
          icon="earth"
          title="Time zone"
          detail={formatTimeZone(value)}
          onPress={() => run(async () => setNames(await api.account.timeZones()))}
        />
      </Card>
      <ErrorNotice error={error} />
      {names && <TimeZoneSheet names={names} onChoose={choose} onDismiss={() => setNames(null)} />}
    </>
  );
}

function TimeZoneSheet({ names, onChoose, onDismiss }) {
  const [typed, setTyped] = useState('');
  const own = ownTimeZone();
  const matches = [own, ...names.filter((name) => name !== own)].filter((name) =>
    plain(name).includes(plain(typed)),
  );
  return (
    <Sheet title="Time zone" onDismiss={onDismiss}>
      <TextBox
        label="Nearest large city"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      {matches.length === 0 && <Quiet>No time zone is named after that. Try the capital.</Quiet>}
      <Card flush>
        {matches.slice(0, MOST_SHOWN).map((name) => (
          <Row
            key={name}
            title={formatTimeZone(name)}
            detail={name === own && "This phone's"}
            right={null}
            onPress={() => onChoose(name)}
          />
        ))}
      </Card>
      {matches.length > MOST_SHOWN && <Quiet>Type a city to see the rest.</Quiet>}
    </Sheet>
  );
}
