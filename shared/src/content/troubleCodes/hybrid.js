export default [
  {
    titles: {
      P0A80: 'Hybrid battery needs replacing',
      P0A7F: 'Hybrid battery is wearing out',
    },
    meaning:
      'The large drive battery no longer holds its charge well. ' +
      'Mileage drops, and the car may lose power or not start.',
    severity: 'high',
    safeToDrive: 'caution',
    advice: 'Keep to short, slow trips and call a hybrid shop today.',
    fix:
      'Have the battery tested, then replaced with a rebuilt or new one. ' +
      'Check the warranty first, as many run 8 years or more.',
    parts: [1500, 4500],
    laborHours: [3, 6],
  },
  {
    titles: {
      P0A82: 'Hybrid battery fan 1 is weak or stuck off',
    },
    meaning:
      'The fan that cools the drive battery is not moving enough air. ' +
      'Heat shortens battery life and can reduce power.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Clear anything blocking the battery vents, usually by the back seat, ' +
      'and book a check this week.',
    fix: 'Clean the fan and its filter, then replace the fan if it still does not run.',
    parts: [20, 400],
    laborHours: [1, 2.5],
  },
  {
    titles: {
      P0A93: 'Hybrid power electronics are not being cooled',
    },
    meaning:
      'The inverter, which powers the electric motor, could overheat. ' +
      'The car may lose power or shut down.',
    severity: 'high',
    safeToDrive: 'no',
    advice: 'Pull over safely, turn the car off and call for a tow.',
    fix:
      'Once it cools, check the inverter coolant level. ' +
      'The usual repair is a new electric coolant pump.',
    parts: [100, 500],
    laborHours: [1, 3],
  },
  {
    titles: {
      P0AA6: 'High-voltage system has an electrical leak',
    },
    meaning:
      'High voltage may be reaching parts it should not. ' +
      'There is a risk of shock, and the car may not restart.',
    severity: 'high',
    safeToDrive: 'no',
    advice:
      'Park safely, do not touch any orange cables, ' +
      'and have it towed to a hybrid or electric car shop.',
    fix:
      'A trained technician must trace the leak to the battery, cables, ' +
      'motor or air conditioning compressor.',
  },
  {
    titles: {
      P0A08: 'Hybrid 12-volt charger has a fault',
    },
    meaning:
      'The part that charges the small 12-volt battery may have stopped. ' +
      'The car can shut down when that battery runs out.',
    severity: 'high',
    safeToDrive: 'no',
    advice: 'Pull over safely and call for a tow.',
    fix: 'Check the fuses, wiring and inverter cooling before replacing the DC/DC converter.',
    parts: [30, 1800],
    laborHours: [1, 4],
  },
  {
    titles: {
      P0A0F: 'Hybrid engine failed to start',
    },
    meaning:
      'The gas engine did not start when it was needed. ' +
      'The car is running on its battery, which will not last long.',
    severity: 'high',
    safeToDrive: 'no',
    advice:
      'Pull over, check that there is fuel, ' +
      'and call for a tow rather than restarting again and again.',
    fix:
      'Rule out an empty tank and a dirty throttle body. ' +
      'Other stored codes usually point to the cause.',
  },
];
