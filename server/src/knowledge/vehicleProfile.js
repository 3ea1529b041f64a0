const words = (text) =>
  ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}.]+/gu, ' ')
    .trim()} `;

/** Whether the text names this make, model or engine, whatever its case, spaces or hyphens. */
export const mentions = (ymme, name) => new RegExp(` ${patternOf(name)} `).test(words(ymme));

function patternOf(name) {
  const letters = [...words(name).replaceAll(' ', '')].map((letter) => letter.replace('.', '\\.'));
  return letters.join(' ?');
}

// Checked in order: a premium pickup is priced as premium.
const CLASSES = {
  exotic: 'aston martin, bentley, ferrari, lamborghini, maserati, mclaren, porsche, rolls royce',
  premium:
    'acura, alfa romeo, audi, bmw, cadillac, genesis, infiniti, jaguar, land rover, lexus, lincoln, mercedes, mini, range rover, saab, volvo',
  truck:
    'armada, canyon, colorado, expedition, f150, f250, f350, frontier, gladiator, ram, ranger, sequoia, sierra, silverado, suburban, tacoma, tahoe, titan, transit, tundra, yukon, 4runner',
  small:
    'accent, aveo, civic, corolla, elantra, fiesta, fit, focus, forte, mazda2, mazda3, mirage, rio, sentra, sonic, spark, versa, yaris',
};

const CLASS_PATTERNS = Object.entries(CLASSES).map(([name, names]) => [
  name,
  new RegExp(` (${names.split(', ').map(patternOf).join('|')}) `),
]);

function cylindersOf(ymme) {
  const stated = /\b[vi]-?(3|4|5|6|8|10|12)\b|\b(3|4|5|6|8|10|12)[ -]?cyl/i.exec(ymme);
  if (stated) return Number(stated[1] ?? stated[2]);
  const liters = Number(/\b(\d[.,]\d) ?(l\b|lit|t\b|$)/i.exec(ymme)?.[1].replace(',', '.'));
  if (liters >= 4.5) return 8;
  return liters >= 2.8 ? 6 : 4;
}

/** What a line like "2019 Toyota Camry 2.5L" says about the cost of repairs. */
export function profileOf(ymme) {
  return {
    year: Number(ymme.slice(0, 4)),
    vehicleClass:
      CLASS_PATTERNS.find(([, pattern]) => pattern.test(words(ymme)))?.[0] ?? 'standard',
    cylinders: cylindersOf(ymme),
  };
}
