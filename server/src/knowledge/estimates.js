// Multipliers on the guidance's baseline: a mid-size, four-cylinder car about six years old.
const BY_CLASS = {
  small: { parts: 0.9, labor: 0.95 },
  standard: { parts: 1, labor: 1 },
  truck: { parts: 1.15, labor: 1.1 },
  premium: { parts: 1.5, labor: 1.25 },
  exotic: { parts: 2.5, labor: 1.6 },
};
const UNCHANGED = { parts: 1, labor: 1 };

function byAge(years) {
  // New cars have few aftermarket parts. Old ones have many, and seized bolts.
  if (years <= 3) return { parts: 1.15, labor: 1 };
  return years >= 12 ? { parts: 0.85, labor: 1.1 } : UNCHANGED;
}

function byEngine(cylinders) {
  const extra = Math.max(0, cylinders - 4);
  return { parts: 1 + extra * 0.125, labor: 1 + extra * 0.1 };
}

const toFiveDollars = (dollars) => Math.round(dollars / 5) * 5;

/** The four cost fields in US dollars, or null where the guidance has no range. */
export function estimateCost(guidance, profile, laborRate) {
  const { parts, laborHours, growsWithEngine, isVehicleSpecific } = guidance;
  if (!parts || !laborHours) return null;
  // An operator's figures are for this very vehicle already.
  const factors = isVehicleSpecific
    ? []
    : [
        BY_CLASS[profile.vehicleClass],
        byAge(new Date().getFullYear() - profile.year),
        growsWithEngine ? byEngine(profile.cylinders) : UNCHANGED,
      ];
  const round = isVehicleSpecific ? Math.round : toFiveDollars;
  const scaled = (dollars, kind) =>
    round(factors.reduce((total, factor) => total * factor[kind], dollars));
  return {
    partsCostLow: scaled(parts[0], 'parts'),
    partsCostHigh: scaled(parts[1], 'parts'),
    laborCostLow: scaled(laborHours[0] * laborRate, 'labor'),
    laborCostHigh: scaled(laborHours[1] * laborRate, 'labor'),
  };
}
