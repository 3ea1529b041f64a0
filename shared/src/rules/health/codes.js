import { FINDINGS, isTroubleCode } from './findings.js';
import { markAbsent, markShown, renameIssue, resolveIssue } from './issues.js';
import { isOutdated } from './state.js';

const CATALYST_CODES = ['P0420', 'P0430'];
const isCatalystCode = (code) => CATALYST_CODES.includes(code);

export function checkCodes(pass, reading) {
  const { state, at } = pass;
  const codes = isOutdated(at, state.codesAt) ? null : reading.codes;
  const monitors = isOutdated(at, state.monitorsAt) ? null : reading.monitors;
  if (codes) state.codesAt = at;
  if (monitors)
    Object.assign(state, { monitors: { ...state.monitors, ...monitors }, monitorsAt: at });

  const shown = new Set(codes);
  const catalystCode = codes?.find((code) => isCatalystCode(code) && !state.openIssues[code]);
  if (catalystCode && state.openIssues[FINDINGS.catalyst])
    renameIssue(pass, FINDINGS.catalyst, catalystCode);
  if (monitors?.catalyst === 'fail' && !codes?.some(isCatalystCode)) {
    shown.add(Object.keys(state.openIssues).find(isCatalystCode) ?? FINDINGS.catalyst);
  }

  for (const code of shown) markShown(pass, code);
  for (const code of Object.keys(state.openIssues)) {
    const wasLookedFor =
      code === FINDINGS.catalyst
        ? monitors?.catalyst || (pass.isScan && codes)
        : codes && isTroubleCode(code);
    if (shown.has(code) || !wasLookedFor) continue;
    if (pass.isScan) resolveIssue(pass, code);
    else markAbsent(pass, code);
  }
}
