import NetInfo from '@react-native-community/netinfo';

// By default it calls Google to test the connection. Only the family's own server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Hears when the phone gains, loses or switches its network. */
export function onNetworkChange(listener) {
  let known = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== null && network !== known) listener();
    known = network;
  });
}
