import {
  guidanceFor,
  isTroubleCode,
  listedGuidance,
  tidyCode,
  vehicleName,
  ymmeOf,
} from '@tracker/shared';
import Fuse from 'fuse.js';
import { useState } from 'react';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import CodeAdvice, { GuidanceNote } from '../../components/CodeAdvice';
import EmptyState from '../../components/EmptyState';
import { TextBox } from '../../components/Field';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useRefresh from '../../hooks/useRefresh';
import { useGarage } from '../../stores/garage';
import { useHealthState } from '../../stores/live';
import { openIssuesOf, SEVERITIES } from '../../wording/health';

const MOST_MATCHES = 12;
let index = null;

function findGuidance(question) {
  const code = tidyCode(question.replace(/\s/g, '')).replace(/O/g, '0');
  if (isTroubleCode(code)) return [guidanceFor(code)];
  index ??= new Fuse(listedGuidance(), {
    keys: [{ name: 'title', weight: 3 }, 'code', 'meaning'],
    threshold: 0.3,
    ignoreLocation: true,
  });
  return index.search(question.trim(), { limit: MOST_MATCHES }).map(({ item }) => item);
}

export default function AskScreen({ navigation, route }) {
  const vehicles = useGarage((state) => state.vehicles) ?? [];
  const vehicle = vehicles.find(({ id }) => id === route.params?.vehicleId) ?? vehicles[0];
  const health = useHealthState(vehicle);
  const [question, setQuestion] = useState('');
  const isAsking = question.trim().length > 1;
  const known = health ? openIssuesOf(health) : [];
  const matches = isAsking ? findGuidance(question) : known;

  return (
    <Screen title="Ask">
      {vehicles.length > 1 && (
        <Choices
          label="Vehicle"
          isLabelHidden
          scrolls
          options={vehicles.map((each) => ({ value: each.id, label: vehicleName(each) }))}
          value={vehicle.id}
          onChange={(vehicleId) => navigation.setParams({ vehicleId })}
        />
      )}
      <TextBox
        label="Trouble code or car part"
        placeholder="P0420, misfire, gas cap"
        value={question}
        onChangeText={setQuestion}
        maxLength={60}
        autoCorrect={false}
      />
      {matches.length === 1 && (
        <Answer key={`${vehicle?.id} ${matches[0].code}`} vehicle={vehicle} guidance={matches[0]} />
      )}
      {matches.length > 1 && (
        <Card flush>
          {matches.map(({ code, title, severity }) => (
            <Row
              key={code}
              {...SEVERITIES[severity]}
              title={title}
              detail={isTroubleCode(code) && code}
              onPress={() => setQuestion(isTroubleCode(code) ? code : title)}
            />
          ))}
        </Card>
      )}
      {matches.length === 0 &&
        (isAsking ? (
          <EmptyState
            icon="help"
            tone="neutral"
            title="Nothing found"
            message="Try the code itself, or one word such as a part's name."
          />
        ) : (
          <EmptyState
            icon="chat-question"
            title="What does that code mean?"
            message={`Look up its meaning, whether it is safe to drive, and what the fix may cost${vehicle ? ` for ${vehicleName(vehicle)}` : ''}.`}
          />
        ))}
    </Screen>
  );
}

function Answer({ vehicle, guidance }) {
  const explainCode = useGarage((state) => state.explainCode);
  const [tailored, setTailored] = useState(null);
  useRefresh(async () =>
    setTailored(
      vehicle ? await explainCode(vehicle.id, guidance.code) : { ...guidance, partsCostLow: null },
    ),
  );
  return (
    <>
      <CodeAdvice
        advice={tailored ?? guidance}
        footnote={vehicle ? `For a ${ymmeOf(vehicle)}.` : 'Add a vehicle to get an estimate.'}
      />
      <GuidanceNote />
    </>
  );
}
