const ASKS = '(?:how|what|why|can|could|tips?|ways?|advice)';
const someWords = (most) => `(?:\\w+ ){0,${most}}`;
const restOfClause = (stopWords) => `(?:(?!\\b(?:${stopWords})\\b)[^.,;?!])*`;

// Each opens a remark about what could happen, as opposed to what has.
const OPENINGS = [
  `what ${someWords(3)}if`,
  '^if (?=.*\\bwhat (?:do|should|to)\\b)',
  'in (?:case|the event)',
  `how ${someWords(2)}(?:know|tell) (?:if|when)`,
  '(?:signs|symptoms) (?:of|that)',
  'what (?:can )?(?:causes?|makes?) (?!.*\\b(?:my|our|this)\\b)',
  '^(?:can|could|does|will|would) (?=.*\\b(?:cause|lead to|if)\\b)', // will it overheat if I tow
  'do(?: not|n.?t) want (?:to get|to have|an?)\\b',
  'how \\w+ should', // how hot should the engine run
  `${ASKS} (?:do |does |would )?(?:an? (?:car|engine|t[iy]re)|cars|engines)\\b`, // why do cars stall
];
const PREVENTS = `prevent|avoid|keep ${someWords(3)}from|so ${someWords(3)}(?:does|wo)n.?t`;
const PREVENTING = `\\b${ASKS}\\b[^.,;?!]*?\\b(?:${PREVENTS})`;
const SUPPOSED = new RegExp(
  [
    `(?:${OPENINGS.join('|')})${restOfClause('because|but|mine')}`,
    // "How do I prevent damage my tire is flat" goes on to report something.
    PREVENTING + restOfClause('is|are|it.?s|when|and|because|but'),
  ].join('|'),
  'gi',
);

// These outweigh any "if": to soften a real danger is worse than a false alarm.
const SIGNS_OF_HAPPENING = [
  /\b(now|already|again|just|wrong|mean|is on)\b/i,
  /\b(keep (driving|going)|drive (it|on|with|home)|(still|safe to|can i) drive)\b/i,
  /(?<!\b(know|tell) .*)\b(is|are|keeps) \w+ing\b/i,
];

export const asksPrevention = (text) => new RegExp(PREVENTING, 'i').test(text);

/** The text without what it only supposes, as in "what if my brakes fail". */
export const withoutSupposing = (text) =>
  SIGNS_OF_HAPPENING.some((sign) => sign.test(text)) ? text : text.replace(SUPPOSED, ' ');
