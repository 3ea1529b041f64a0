export default [
  {
    titles: {
      P0010: 'Intake timing valve has a fault (bank 1)',
      P0013: 'Exhaust timing valve has a fault (bank 1)',
      P0020: 'Intake timing valve has a fault (bank 2)',
      P0023: 'Exhaust timing valve has a fault (bank 2)',
    },
    meaning:
      'A small electric valve that fine-tunes engine timing is not responding. ' +
      'The car may idle roughly or use more fuel.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Check the oil level and book a visit within a week.',
    fix: 'Check the connector and wiring, then replace the variable valve timing solenoid.',
    parts: [40, 200],
    laborHours: [0.6, 2],
  },
  {
    titles: {
      P0011: 'Intake camshaft timing is early (bank 1)',
      P0012: 'Intake camshaft timing is late (bank 1)',
      P0014: 'Exhaust camshaft timing is early (bank 1)',
      P0015: 'Exhaust camshaft timing is late (bank 1)',
      P0021: 'Intake camshaft timing is early (bank 2)',
      P0022: 'Intake camshaft timing is late (bank 2)',
      P0024: 'Exhaust camshaft timing is early (bank 2)',
      P0025: 'Exhaust camshaft timing is late (bank 2)',
    },
    meaning:
      'The engine valves are opening at slightly the wrong time, ' +
      'often because of low or dirty oil. It may idle roughly or rattle.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Check the oil today and book a visit this week, but stop driving if the engine rattles.',
    fix:
      'Start with an oil change, then test the valve timing solenoid. ' +
      'A worn camshaft adjuster costs more.',
    parts: [40, 550],
    laborHours: [0.8, 5],
    growsWithEngine: true,
  },
  {
    titles: {
      P0008: 'Engine timing is out of step (bank 1)',
      P0009: 'Engine timing is out of step (bank 2)',
      P0016: 'Crank and camshaft A are out of step (bank 1)',
      P0017: 'Crank and camshaft B are out of step (bank 1)',
      P0018: 'Crank and camshaft A are out of step (bank 2)',
      P0019: 'Crank and camshaft B are out of step (bank 2)',
    },
    meaning:
      'Parts of the engine that must turn together are out of step. ' +
      'If the timing chain or belt slips further, it can wreck the engine.',
    severity: 'high',
    safeToDrive: 'caution',
    advice:
      'Check the oil and go straight to a shop, or have it towed if it rattles or runs roughly.',
    fix:
      'Rule out dirty oil, a bad sensor or a stuck solenoid. ' +
      'Otherwise the timing chain or belt needs replacing.',
    parts: [50, 900],
    laborHours: [1.5, 9],
    growsWithEngine: true,
  },
  {
    titles: {
      P0128: 'Engine is running too cool',
      P0125: 'Engine is taking too long to warm up',
    },
    meaning:
      'The engine is not warming up as it should. ' +
      'The heater may be weak and the car may use more fuel.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Check the coolant level when the engine is cold, and book a visit within a month.',
    fix:
      'Usually a thermostat that is stuck open. ' +
      'Less often it is the coolant temperature sensor.',
    parts: [30, 180],
    laborHours: [1, 2.5],
  },
  {
    titles: {
      P0597: 'Thermostat heater has an electrical fault',
    },
    meaning:
      'The computer cannot adjust the thermostat, ' +
      'so the engine may run warmer or cooler than usual.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Book a visit within two weeks, and pull over if the temperature gauge climbs.',
    fix: 'Check the connector, then replace the thermostat.',
    parts: [60, 250],
    laborHours: [1, 2.5],
  },
  {
    titles: {
      P0115: 'Coolant temperature sensor has a fault',
      P0116: 'Coolant temperature reading looks wrong',
      P0117: 'Coolant temperature signal is low',
      P0118: 'Coolant temperature signal is high',
    },
    meaning:
      'The engine temperature reading cannot be trusted, ' +
      'so you may get no warning if it overheats.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Check the coolant level when the engine is cold, and keep trips short until it is fixed.',
    fix: 'Check the connector and wiring, then replace the sensor.',
    parts: [20, 100],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P0217: 'Engine is overheating',
    },
    meaning: 'The engine has become too hot. Even a few more minutes of driving can ruin it.',
    severity: 'high',
    safeToDrive: 'no',
    advice:
      'Pull over, turn the engine off and call for a tow, ' +
      'and never open the coolant cap while it is hot.',
    fix:
      'Once it cools, look for low coolant and leaks. ' +
      'Then test the fan, thermostat and water pump.',
    parts: [25, 700],
    laborHours: [1, 4],
  },
  {
    titles: {
      P2181: 'Cooling system is not working properly',
      P00B7: 'Coolant is not flowing well',
    },
    meaning: 'The engine is not being kept at the right temperature, and it could overheat.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Check the coolant when the engine is cold, see a shop in a day or two, ' +
      'and pull over if it runs hot.',
    fix: 'Top up the coolant and look for leaks, then test the thermostat, sensors and water pump.',
    parts: [30, 450],
    laborHours: [1, 3.5],
  },
  {
    titles: {
      P0480: 'Cooling fan 1 has an electrical fault',
      P0481: 'Cooling fan 2 has an electrical fault',
    },
    meaning: 'A radiator fan may not turn on, so the engine could overheat in slow traffic.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Avoid traffic jams, see a shop in a day or two, ' +
      'and pull over if the temperature gauge climbs.',
    fix: 'Check the fuse, relay and wiring before replacing the fan.',
    parts: [20, 450],
    laborHours: [0.6, 2],
  },
  {
    titles: {
      P0520: 'Oil pressure sensor has an electrical fault',
      P0523: 'Oil pressure sensor signal is high',
    },
    meaning:
      'The oil pressure reading cannot be trusted, so a real oil problem could go unnoticed.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Check the oil before driving and see a shop in a day or two, ' +
      'but stop if the oil light is on or the engine knocks.',
    fix: 'Confirm the pressure with a gauge, then repair the wiring or replace the sensor.',
    parts: [25, 120],
    laborHours: [0.7, 2],
  },
  {
    titles: {
      P0521: 'Oil pressure reading looks wrong',
      P0522: 'Oil pressure sensor signal is low',
    },
    meaning:
      'This is often just a bad sensor, but the engine could really be short of oil pressure, ' +
      'which ruins it quickly.',
    severity: 'high',
    safeToDrive: 'no',
    advice:
      'Pull over, turn the engine off and check the oil, ' +
      'then have the pressure tested before driving on.',
    fix:
      'Correct the oil level and test the pressure with a gauge. ' +
      'If it is normal, replace the sensor; if not, expect a larger repair.',
    parts: [25, 150],
    laborHours: [0.8, 2.5],
  },
  {
    titles: {
      P0524: 'Oil pressure is too low',
    },
    meaning:
      'The engine is not getting enough oil to protect it. It can be destroyed within minutes.',
    severity: 'high',
    safeToDrive: 'no',
    advice: 'Pull over now, turn the engine off and call for a tow.',
    fix:
      'Check the oil level, filter and sensor, and look for leaks. ' +
      'A failing oil pump or a worn engine is a major repair.',
  },
  {
    titles: {
      P0219: 'Engine was revved too high',
    },
    meaning: 'The engine spun faster than its safe limit, often after a shift into too low a gear.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Drive gently and have it checked this week, but stop if it knocks or runs roughly.',
    fix:
      'It may only need the code cleared. ' +
      'A shop should check for damage and for a slipping clutch or transmission.',
  },
];
