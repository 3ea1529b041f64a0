import { WARNING_LIGHTS } from '@tracker/shared';
import { Text } from 'react-native-paper';
import Card from '../../components/Card';
import { GuidanceNote } from '../../components/CodeAdvice';
import EmptyState from '../../components/EmptyState';
import Facts from '../../components/Facts';
import LightSymbol from '../../components/LightSymbol';
import Line, { Grow } from '../../components/Line';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { space } from '../../theme';
import { SAFE_TO_DRIVE } from '../../wording/health';
import { LIGHT_COLOR_NAMES, URGENCY_NAMES } from '../../wording/lights';

export default function WarningLightScreen({ navigation, route }) {
  const light = WARNING_LIGHTS.find(({ id }) => id === route.params?.id);
  if (!light)
    return (
      <Screen title="Warning light">
        <EmptyState
          icon="help"
          tone="neutral"
          title="This light is not in the library"
          message="Look for it by its color or shape."
          action={{ label: 'Show all lights', onPress: () => navigation.popTo('WarningLights') }}
        />
      </Screen>
    );

  const verdict = SAFE_TO_DRIVE[light.safeToDrive];
  return (
    <Screen title={light.name}>
      <Card tone={verdict.tone}>
        <Line gap={space.l}>
          <LightSymbol light={light} size={112} />
          <Grow>
            <Text variant="labelLarge">Safe to drive?</Text>
            <Quiet variant="headlineSmall" tone={verdict.tone}>
              {verdict.label}
            </Quiet>
          </Grow>
        </Line>
        <Section title="What to do">{light.advice}</Section>
      </Card>
      <Card>
        <Section title="What it means">{light.meaning}</Section>
        <Facts
          facts={[
            ['Urgency', URGENCY_NAMES[light.urgency]],
            ['Usual color', LIGHT_COLOR_NAMES[light.color]],
          ]}
        />
      </Card>
      <Quiet>
        Symbols and colors differ between cars, so your owner’s manual has the last word. Many
        lights come on for a few seconds at the start, which is normal.
      </Quiet>
      <GuidanceNote />
    </Screen>
  );
}
