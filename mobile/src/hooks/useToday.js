import { MINUTE } from '@tracker/shared';
import { toDay } from '../wording/time';
import useNow from './useNow';

export default function useToday() {
  return toDay(useNow(MINUTE));
}
