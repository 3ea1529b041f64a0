import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount } from '../stores/accountStore';

/**
 * Fetches a screen's data when it comes into view, when `key` changes, on reconnecting and on any
 * of the `frames`. The data itself goes to a store; this gives `{error, refresh}` for `Loadable`.
 */
export default function useRefresh(load, { key = '', frames = '' } = {}) {
  const { connection } = useAccount();
  const [failure, setFailure] = useState(null);
  const latest = useRef(load);
  useEffect(() => {
    latest.current = load;
  });

  const refresh = useCallback(
    () =>
      latest.current().then(
        () => setFailure(null),
        (error) => setFailure({ key, error }),
      ),
    [key],
  );

  useFocusEffect(
    useCallback(() => {
      const types = ['open', ...frames.split(' ').filter(Boolean)];
      refresh();
      types.forEach((type) => connection.on(type, refresh));
      return () => types.forEach((type) => connection.off(type, refresh));
    }, [connection, frames, refresh]),
  );

  return { error: failure?.key === key ? failure.error : null, refresh };
}
