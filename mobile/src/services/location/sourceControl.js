import { MINUTE } from '@tracker/shared';
import { unattended } from '../unattended';

const ACCESS_CHECK_INTERVAL = MINUTE;

const accessForGroup = ({ level, isApproximate }) =>
  level === 'always' && isApproximate ? 'approximate' : level;

/** Keeps the location source in the mode needed, and `access`, `isRunning` and `isFailing` up to date. */
export async function openSourceControl({ api }, source, state, onFixes) {
  let [runningMode, reported, checkedAt, reportedAt] = [null, null, 0, 0];
  let isClosed = false;

  function setAccess(access) {
    checkedAt = Date.now();
    if (JSON.stringify(access) !== JSON.stringify(state.getState().access)) {
      state.setState({ access });
      runningMode = null;
    }
    return access;
  }

  // So that the group can see why a pin has stopped moving. A failure waits for the next check.
  function report() {
    const locationAccess = accessForGroup(state.getState().access);
    if (locationAccess === reported || reportedAt === checkedAt) return;
    reportedAt = checkedAt;
    unattended(api.account.change({ locationAccess }).then(() => (reported = locationAccess)));
  }

  setAccess(await source.access());

  return {
    async checkAccess() {
      const isDue = Date.now() - checkedAt >= ACCESS_CHECK_INTERVAL;
      if (isDue || state.getState().access.isSwitchedOff) setAccess(await source.access());
    },
    async run(wanted, { hasGroups }) {
      if (isClosed) return;
      if (hasGroups) report();
      const { level, isSwitchedOff } = state.getState().access;
      // The task is left registered, to go on by itself. Once stopped, it could not start from a pocket.
      if (isSwitchedOff) return state.setState({ isRunning: false });
      const mode = level === 'off' ? 'off' : wanted;
      if (mode === runningMode) return;
      runningMode = mode;
      const hasWorked = await unattended(source.run(mode, onFixes));
      state.setState({ isFailing: !hasWorked, isRunning: Boolean(hasWorked) && mode !== 'off' });
    },
    async ask(level) {
      const access = await source.ask(level);
      // After "Allow Once" or a refusal the system shows no second prompt, so only Settings is left.
      const isShort = access.level === 'off' || (level === 'always' && access.level !== 'always');
      return setAccess(isShort ? { ...access, canAsk: false } : access);
    },
    async refresh() {
      setAccess(await source.access());
      runningMode = null;
    },
    close() {
      isClosed = true;
      return source.run('off');
    },
  };
}
