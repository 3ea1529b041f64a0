const VERBS = {
  enter: 'entered',
  exit: 'left',
  arrived: 'arrived at',
  firstSeen: 'was away from',
  found: 'was at',
  lastSeen: 'was last seen at',
};

export const zoneVerb = ({ kind, certainty }) => VERBS[certainty] ?? VERBS[kind];
