import useRefresh from '../../hooks/useRefresh';
import { useRecordList, useRecords } from '../../stores/records';

export default function useVehicleRecords({ id }) {
  const load = useRecords((state) => state.load);
  const request = useRefresh(() => load(id), { key: id, frames: 'record.changed' });
  return { list: useRecordList(id), request };
}
