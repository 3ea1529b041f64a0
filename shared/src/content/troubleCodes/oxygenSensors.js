export default [
  {
    titles: {
      P0130: 'Front oxygen sensor has a fault (bank 1)',
      P0131: 'Front oxygen sensor signal is low (bank 1)',
      P0132: 'Front oxygen sensor signal is high (bank 1)',
      P0133: 'Front oxygen sensor is slow (bank 1)',
      P0134: 'Front oxygen sensor is inactive (bank 1)',
      P0150: 'Front oxygen sensor has a fault (bank 2)',
      P0151: 'Front oxygen sensor signal is low (bank 2)',
      P0152: 'Front oxygen sensor signal is high (bank 2)',
      P0153: 'Front oxygen sensor is slow (bank 2)',
      P0154: 'Front oxygen sensor is inactive (bank 2)',
    },
    meaning:
      'The exhaust sensor that helps set how much fuel the engine gets is unreliable. ' +
      'The car may use more fuel or idle roughly.',
    severity: 'medium',
    safeToDrive: 'yes',
    advice: 'Book a check within two weeks, before it wears out the catalytic converter.',
    fix:
      'Look for damaged wiring or an exhaust leak, ' +
      'then replace the sensor ahead of the catalytic converter.',
    parts: [60, 280],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P2195: 'Front oxygen sensor is stuck lean (bank 1)',
      P2196: 'Front oxygen sensor is stuck rich (bank 1)',
      P2197: 'Front oxygen sensor is stuck lean (bank 2)',
      P2198: 'Front oxygen sensor is stuck rich (bank 2)',
    },
    meaning:
      'An exhaust sensor keeps reporting too little fuel (lean) or too much (rich). ' +
      'The car may hesitate or use more fuel.',
    severity: 'medium',
    safeToDrive: 'yes',
    advice: 'Book a check within two weeks, or sooner if the engine runs roughly.',
    fix: 'Rule out air leaks, a stuck purge valve and fuel problems, then replace the sensor.',
    parts: [40, 300],
    laborHours: [0.8, 2],
  },
  {
    titles: {
      P0136: 'Rear oxygen sensor has a fault (bank 1)',
      P0137: 'Rear oxygen sensor signal is low (bank 1)',
      P0138: 'Rear oxygen sensor signal is high (bank 1)',
      P0139: 'Rear oxygen sensor is slow (bank 1)',
      P0140: 'Rear oxygen sensor is inactive (bank 1)',
      P0156: 'Rear oxygen sensor has a fault (bank 2)',
      P0157: 'Rear oxygen sensor signal is low (bank 2)',
      P0158: 'Rear oxygen sensor signal is high (bank 2)',
      P0159: 'Rear oxygen sensor is slow (bank 2)',
      P0160: 'Rear oxygen sensor is inactive (bank 2)',
      P2270: 'Rear oxygen sensor is stuck lean (bank 1)',
      P2271: 'Rear oxygen sensor is stuck rich (bank 1)',
      P2272: 'Rear oxygen sensor is stuck lean (bank 2)',
      P2273: 'Rear oxygen sensor is stuck rich (bank 2)',
    },
    meaning:
      'The exhaust sensor that checks on the catalytic converter is unreliable. ' +
      'The car usually drives normally.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it fixed within a month, or before an emissions test.',
    fix:
      'Look for damaged wiring or an exhaust leak, ' +
      'then replace the sensor behind the catalytic converter.',
    parts: [50, 220],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P0030: 'Front oxygen sensor heater control fault (bank 1)',
      P0031: 'Front oxygen sensor heater signal is low (bank 1)',
      P0032: 'Front oxygen sensor heater signal is high (bank 1)',
      P0053: 'Front oxygen sensor heater tests poorly (bank 1)',
      P0135: 'Front oxygen sensor heater has a fault (bank 1)',
      P0050: 'Front oxygen sensor heater control fault (bank 2)',
      P0051: 'Front oxygen sensor heater signal is low (bank 2)',
      P0052: 'Front oxygen sensor heater signal is high (bank 2)',
      P0155: 'Front oxygen sensor heater has a fault (bank 2)',
    },
    meaning:
      'An exhaust sensor is not warming up quickly enough. ' +
      'The car may use a little more fuel after a cold start.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it fixed within a month, or before an emissions test.',
    fix: 'Check the fuse and wiring, then replace the sensor ahead of the catalytic converter.',
    parts: [60, 280],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P0036: 'Rear oxygen sensor heater control fault (bank 1)',
      P0037: 'Rear oxygen sensor heater signal is low (bank 1)',
      P0038: 'Rear oxygen sensor heater signal is high (bank 1)',
      P0054: 'Rear oxygen sensor heater tests poorly (bank 1)',
      P0141: 'Rear oxygen sensor heater has a fault (bank 1)',
      P0056: 'Rear oxygen sensor heater control fault (bank 2)',
      P0057: 'Rear oxygen sensor heater signal is low (bank 2)',
      P0058: 'Rear oxygen sensor heater signal is high (bank 2)',
      P0161: 'Rear oxygen sensor heater has a fault (bank 2)',
    },
    meaning:
      'The sensor that checks on the catalytic converter is slow to warm up. ' +
      'You are unlikely to notice anything.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it fixed within a month, or before an emissions test.',
    fix: 'Check the fuse and wiring, then replace the sensor behind the catalytic converter.',
    parts: [50, 220],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P2096: 'Exhaust after the converter reads lean (bank 1)',
      P2097: 'Exhaust after the converter reads rich (bank 1)',
      P2098: 'Exhaust after the converter reads lean (bank 2)',
      P2099: 'Exhaust after the converter reads rich (bank 2)',
    },
    meaning:
      'The exhaust shows slightly too little fuel (lean) or too much (rich). ' +
      'The car often drives normally.',
    severity: 'medium',
    safeToDrive: 'yes',
    advice: 'Book a check within two weeks, or sooner if the engine runs roughly.',
    fix:
      'Look for an exhaust leak, then test both oxygen sensors. ' +
      'Some cars only need a software update.',
    parts: [30, 320],
    laborHours: [1, 2],
  },
];
