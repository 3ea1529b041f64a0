import { countOf, searchLights } from '@tracker/shared';
import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import EmptyState from '../../components/EmptyState';
import { TextBox } from '../../components/Field';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import { space } from '../../theme';
import LightGrid from './LightGrid';

export default function WarningLightsScreen({ navigation }) {
  const [text, setText] = useState('');
  const searched = useDeferredValue(text);
  const lights = searchLights(searched);
  const results = useRef(null);

  function search(typed) {
    setText(typed);
    results.current?.scrollTo({ y: 0, animated: false });
  }
  const clear = () => search('');

  return (
    <Screen title="Warning lights" fixed>
      <TextBox
        label="Search lights"
        placeholder="Name, color or shape"
        value={text}
        onChangeText={search}
        maxLength={60}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        right={
          text ? (
            <TextInput.Icon icon="close" accessibilityLabel="Clear search" onPress={clear} />
          ) : null
        }
        style={styles.search}
      />
      <ScrollView
        ref={results}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {lights.length > 0 ? (
          <>
            <Quiet aria-live="polite">{countOf(lights.length, 'light')}</Quiet>
            <LightGrid
              lights={lights}
              onOpen={(id) => navigation.navigate('WarningLight', { id })}
            />
          </>
        ) : (
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="No light found"
            message="Try its color or what it looks like, such as “red thermometer”."
            action={{ label: 'Show all lights', onPress: clear }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginBottom: space.s },
  results: { flexGrow: 1, gap: space.s, padding: space.l, paddingTop: space.xs },
});
