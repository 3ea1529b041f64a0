import useRefresh from '../../hooks/useRefresh';
import { useGarage, useReport } from '../../stores/garage';
import { useHealthState } from '../../stores/live';
import { openIssuesOf } from '../../wording/health';

/** A vehicle's open and past issues. They are fetched again whenever the open ones change. */
export default function useIssues(vehicle) {
  const health = useHealthState(vehicle);
  const fetched = useReport(vehicle.id, 'issues');
  const loadIssues = useGarage((state) => state.loadIssues);
  useRefresh(() => loadIssues(vehicle.id), {
    key: Object.keys(vehicle.healthState.openIssues).join(),
  });
  return {
    health,
    open: health ? openIssuesOf(health, fetched) : [],
    past: fetched?.filter(({ status }) => status === 'resolved') ?? [],
  };
}
