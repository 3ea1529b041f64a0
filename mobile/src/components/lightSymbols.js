// Each warning light's picture. `icon` is a Material Design icon, used where it is the symbol that
// dashboards show. The rest are drawn on a 48 by 48 grid from `lines` (stroked), `shapes` (filled)
// and `text`.

const circle = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const dots = (r, ...centers) => centers.map(([x, y]) => circle(x, y, r)).join('');
const drop = (x, y) => `M${x} ${y}l2.4 4.4a2.7 2.7 0 1 1 -4.8 0z`;
const waves = (x, y, count) => `M${x} ${y}q2.5 -3 5 0${'t5 0'.repeat(count - 1)}`;
const exclamation = (x, y, height) =>
  `M${x - 1.9} ${y}h3.8l-.7 ${height - 5.5}h-2.4z${circle(x, y + height - 1.9, 1.9)}`;

function gear(teeth) {
  const corners = [
    [-0.3, 17],
    [-0.17, 22],
    [0.17, 22],
    [0.3, 17],
  ];
  const points = Array.from({ length: teeth }).flatMap((_, tooth) =>
    corners.map(([offset, radius]) => {
      const angle = ((tooth + offset) / teeth) * 2 * Math.PI;
      return [Math.sin(angle), Math.cos(angle)].map((part) => (24 + radius * part).toFixed(1));
    }),
  );
  return `M${points.join('L')}z`;
}

/** A car from behind, 20 wide and 17 high. */
const carRear = (x, y) =>
  `M${x + 4} ${y}h12l4 7v10h-4v-3h-12v3h-4v-10zm1.4 2l-2.4 4.5h14l-2.4 -4.5z`;
/** A car from above, 12 wide and 24 high. */
const carTop = (x, y) =>
  `M${x} ${y + 5}q0 -5 6 -5t6 5v16q0 3 -3 3h-6q-3 0 -3 -3zm1.6 2l1 4h6.8l1 -4q-4.4 -2 -8.8 0zm1 11l-.6 3h8l-.6 -3z`;

const CAR_SIDE = `M2 35v-6q0 -2 3 -2.5l7 -1.5l6 -8h13l6 8h7q2 0 2 2v8h-4a5.5 5.5 0 0 0 -11 0h-14a5.5 5.5 0 0 0 -11 0zM15.5 25h8v-5.5h-4zM25.5 25h8l-4 -5.5h-4z${dots(4, [11.5, 35.5], [36.5, 35.5])}`;
const GEAR = gear(8);
const ENGINE =
  'M15 17h15l3 4h3v3h3v-3h2v13h-2v-3h-3v5h-16l-4 -4h-4v-12h3zM18 13h9M22.5 13v4M7 21v10M7 26h5';
const LAMP_LEFT = 'M26 12c23 0 23 24 0 24q-3 -12 0 -24z';
const LAMP_RIGHT = 'M22 12c-23 0 -23 24 0 24q3 -12 0 -24z';

export const LIGHT_SYMBOLS = {
  abs: { icon: 'car-brake-abs' },
  airbag: { icon: 'airbag' },
  'auto-stop': {
    lines: 'M40 31a17.5 17.5 0 1 1 0 -14',
    shapes: 'M44 25l-10 -7l11 -4z',
    text: { letters: 'A', size: 23, baseline: 32 },
  },
  battery: {
    lines: 'M4 15h40v24h-40zM10 26h8M30 26h8M34 22v8',
    shapes: 'M9 9h9v6h-9zM30 9h9v6h-9z',
  },
  'blind-spot': {
    shapes: carTop(4, 2) + carTop(33, 22),
    lines: 'M20 26q-1 4 -5 5M25 27q-2 8 -9 9M29 31q-3 8 -11 10',
  },
  brake: { icon: 'car-brake-alert' },
  'brake-pads': {
    lines: `${circle(24, 24, 13.5)}M11 9.5l-3 3.3M5.3 18.5l-.8 3.3M4.5 26.2l.8 3.3M8 35.2l3 3.3M37 9.5l3 3.3M42.7 18.5l.8 3.3M43.5 26.2l-.8 3.3M40 35.2l-3 3.3`,
  },
  bulb: {
    lines:
      'M19 15v-7h10v7a11 11 0 1 1 -10 0zM3 25h5M40 25h5M24 41v4M9 40l3 -3M39 40l-3 -3M9 11l3 3M39 11l-3 3',
    shapes: exclamation(24, 17, 15),
  },
  'car-fault': { shapes: CAR_SIDE + exclamation(24, 0.5, 14) },
  charger: { icon: 'ev-station' },
  collision: {
    shapes: `${carRear(14, 28)}M24 2l3 9l8 -5l-3 9l10 1l-9 5l4 4h-26l4 -4l-9 -5l10 -1l-3 -9l8 5z`,
  },
  'coolant-level': { icon: 'car-coolant-level' },
  'coolant-temperature': { icon: 'coolant-temperature' },
  cruise: { icon: 'car-cruise-control' },
  door: {
    shapes:
      'M14 11q0 -8 10 -8t10 8v29q0 5 -5 5h-10q-5 0 -5 -5zM16.5 15l2 7h11l2 -7q-7.5 -3.5 -15 0zM18.5 35l-1 5h13l-1 -5z',
    lines: 'M14 18l-9 11M34 18l9 11',
  },
  engine: { icon: 'engine-outline' },
  'engine-flashing': { lines: `${ENGINE}M23 2v5M8 6l4 4M39 6l-4 4M24 41v5M9 43l3 -3M40 44l-3 -3` },
  epc: { text: { letters: 'EPC', size: 21, baseline: 31 } },
  'exhaust-fluid': {
    lines: `M19 15l5 -2l7 -9l14 11l-8 10l-11 -4l-4 -1z${waves(4, 36, 8)}${waves(4, 43, 8)}`,
    shapes: drop(15, 22),
  },
  'front-fog': { lines: `${LAMP_LEFT}M19 15l-15 4M19 23l-15 4M19 31l-15 4M12 10q-4 7.5 0 15t0 15` },
  fuel: { icon: 'gas-station' },
  'fuel-cap': {
    lines: 'M6 17h36v8h-36zM14 25v14h20v-14M14 32l20 -2M14 38l20 -3',
    shapes: 'M15 17l3 -9h12l3 9z',
  },
  'glow-plug': { lines: 'M3 15h7c15 0 15 19 6 19s-6 -19 8 -19s17 19 8 19s-9 -19 6 -19h7' },
  'high-beam': { lines: `${LAMP_LEFT}M4 13h15M4 18.5h14M4 24h14M4 29.5h14M4 35h15` },
  hood: { shapes: CAR_SIDE, lines: 'M13 23l-9 -9' },
  key: { icon: 'key-alert' },
  lane: {
    shapes: carRear(14, 19),
    lines: 'M3 42l3 -9M8 27l2.3 -7M12 14l2 -6M45 42l-3 -9M40 27l-2.3 -7M36 14l-2 -6',
  },
  'low-beam': { lines: `${LAMP_LEFT}M19 13l-15 5M18 20l-14 5M18 27l-14 5M19 34l-15 5` },
  oil: { icon: 'oil' },
  'oil-level': { icon: 'oil-level' },
  'parking-brake': { icon: 'car-brake-parking' },
  'parking-lights': { icon: 'car-parking-lights' },
  'particulate-filter': {
    lines: 'M2 20h7v-7h30v7h7M2 28h7v7h30v-7h7',
    shapes: dots(
      1.9,
      [16, 19],
      [24, 19],
      [32, 19],
      [20, 24],
      [28, 24],
      [16, 29],
      [24, 29],
      [32, 29],
    ),
  },
  ready: { text: { letters: 'READY', size: 13, baseline: 29 } },
  'rear-fog': { lines: `${LAMP_RIGHT}M29 16h15M29 24h15M29 32h15M36 9q-4 7.5 0 15t0 15` },
  'seat-belt': { icon: 'seatbelt' },
  security: { shapes: `${CAR_SIDE}M35 8h12v9h-12z`, lines: 'M38 8v-2a3 3 0 0 1 6 0v2' },
  skid: { icon: 'car-traction-control' },
  'skid-off': {
    shapes: carRear(14, 1),
    lines: 'M17 21c-9 4 6 5 -4 10M33 21c-9 4 6 5 -4 10',
    text: { letters: 'OFF', size: 15, baseline: 46 },
  },
  snowflake: { icon: 'snowflake' },
  steering: {
    lines: `${circle(19, 24, 16)}M4 22h30M19 26v14`,
    shapes: circle(19, 24, 5) + exclamation(43, 11, 26),
  },
  throttle: {
    lines: 'M5 9q10 15 0 30M43 9q-10 15 0 30',
    shapes: 'M27 6l-12 21h8l-3 15l13 -22h-8z',
  },
  tire: { icon: 'car-tire-alert' },
  transmission: { lines: GEAR, shapes: exclamation(24, 14, 20) },
  'transmission-temperature': {
    lines: `${GEAR}M23 14v15M23 17h5M23 22h5`,
    shapes: circle(23, 31, 4),
  },
  triangle: { icon: 'alert-outline' },
  trunk: { shapes: CAR_SIDE, lines: 'M36 23l6 -9l3 2' },
  'turn-signals': { shapes: 'M1 24l12 -12v7h8v10h-8v7zM47 24l-12 -12v7h-8v10h8v7z' },
  turtle: { icon: 'tortoise' },
  washer: { icon: 'wiper-wash' },
  'water-in-fuel': {
    shapes: `M4 42v-33q0 -3 3 -3h14q3 0 3 3v33zM8 10v10h12v-10z${drop(42, 12)}${drop(42, 23)}${drop(42, 34)}`,
    lines: 'M24 25h3v10a3 3 0 0 0 6 0v-20l-5 -5',
  },
  wrench: { icon: 'wrench' },
};
