const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export const toKm = (value, units) => value * KM_PER_UNIT[units];
export const fromKm = (km, units) => km / KM_PER_UNIT[units];
