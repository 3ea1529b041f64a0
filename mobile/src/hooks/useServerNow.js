import { useStore } from 'zustand';
import { useAccount } from '../stores/accountStore';
import useNow from './useNow';

/** The time by the server's clock, for the age of anything that the server dated. */
export default function useServerNow() {
  return useNow() + useStore(useAccount().clock.state, ({ offset }) => offset);
}
