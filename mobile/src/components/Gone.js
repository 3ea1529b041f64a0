import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import Loadable from './Loadable';
import Screen from './Screen';
import useRefresh from '../hooks/useRefresh';
import { useState } from 'react';

/** Stands in for a screen whose subject is not on the phone: not fetched yet, or gone for good. */
export default function Gone({ thing, load }) {
  const navigation = useNavigation();
  const [isChecked, setChecked] = useState(null);
  const request = useRefresh(() => load().then(() => setChecked(true)));
  return (
    <Screen title="">
      <Loadable data={isChecked} request={request}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title={`This ${thing} is gone`}
            message="It was deleted, or it is not shared with you any more."
            action={{ label: 'Go back', onPress: () => navigation.popToTop() }}
          />
        )}
      </Loadable>
    </Screen>
  );
}
