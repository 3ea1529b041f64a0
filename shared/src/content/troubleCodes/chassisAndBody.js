export default [
  {
    titles: {
      C0031: 'Left front wheel speed sensor has a fault',
      C0034: 'Right front wheel speed sensor has a fault',
      C0037: 'Left rear wheel speed sensor has a fault',
      C003A: 'Right rear wheel speed sensor has a fault',
    },
    meaning:
      'Anti-lock braking and stability control may be off. ' +
      'Regular brakes still work, but the wheels can skid in a hard stop.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Leave extra room to stop, avoid slippery roads and get it checked within a few days.',
    fix:
      'Clean the sensor and check its wire, then replace it. ' +
      'On some cars it comes with the wheel bearing.',
    parts: [35, 280],
    laborHours: [0.6, 2],
  },
  {
    titles: {
      C0051: 'Steering angle sensor has a fault',
    },
    meaning:
      'The car cannot tell where the steering wheel is pointing, ' +
      'so stability control and lane assist may be off.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Take extra care on slippery roads and book a check within a week.',
    fix:
      'Recalibrate the sensor, especially after an alignment or battery change. ' +
      'Replace it if that fails.',
    parts: [0, 400],
    laborHours: [0.5, 2],
  },
  {
    titles: {
      P0500: 'Vehicle speed sensor has a fault',
      P0501: 'Vehicle speed reading looks wrong',
      P0502: 'Vehicle speed signal is low',
      P0503: 'Vehicle speed signal is jumpy or high',
    },
    meaning:
      'The car is unsure how fast it is going. ' +
      'The speedometer, cruise control, shifting or anti-lock brakes may act up.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Skip cruise control, leave extra room to stop and get it checked within a few days.',
    fix: 'Check the wiring, then replace the speed sensor.',
    parts: [30, 200],
    laborHours: [0.6, 2],
  },
  {
    titles: {
      P0504: 'Brake pedal switch signals disagree',
      P0571: 'Brake pedal switch has an electrical fault',
    },
    meaning:
      'The car cannot reliably tell when you press the brake. ' +
      'The brake lights and cruise control may not work.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Have someone check your brake lights now, and do not drive if they stay dark.',
    fix: 'Check the fuse and bulbs, then adjust or replace the switch at the pedal.',
    parts: [15, 80],
    laborHours: [0.4, 1],
  },
  {
    titles: {
      P0532: 'Air conditioning pressure signal is low',
      P0533: 'Air conditioning pressure signal is high',
    },
    meaning:
      'The air conditioning pressure reading is out of range, so the vents may blow warm air.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it checked when convenient.',
    fix: 'Check the connector and refrigerant level, then replace the pressure sensor.',
    parts: [35, 250],
    laborHours: [0.6, 2],
  },
  {
    titles: {
      B0001: 'Driver airbag has a fault (stage 1)',
      B0002: 'Driver airbag has a fault (stage 2)',
    },
    meaning: 'The airbag in the steering wheel may not work properly in a crash.',
    severity: 'high',
    safeToDrive: 'caution',
    advice: 'Use another car if you can, and have this one checked today.',
    fix:
      'Check for open recalls first. ' +
      'The usual cause is the coiled wire behind the steering wheel, which a shop should replace.',
    parts: [100, 900],
    laborHours: [1, 2.5],
  },
  {
    titles: {
      B0010: 'Passenger airbag has a fault (stage 1)',
      B0011: 'Passenger airbag has a fault (stage 2)',
    },
    meaning: 'The front passenger airbag may not work properly in a crash.',
    severity: 'high',
    safeToDrive: 'caution',
    advice: 'Keep the front passenger seat empty and have it checked today.',
    fix:
      'Check for open recalls first. ' +
      'A shop should test the connectors and wiring before replacing the airbag.',
    parts: [30, 1000],
    laborHours: [1, 4],
  },
  {
    titles: {
      B0020: 'Left side airbag has a fault',
      B0028: 'Right side airbag has a fault',
    },
    meaning: 'A side airbag may not work in a crash.',
    severity: 'high',
    safeToDrive: 'caution',
    advice: 'Use another car if you can, and have this one checked today.',
    fix: 'Often a loose connector under the seat. Airbag repairs should be left to a shop.',
    parts: [20, 700],
    laborHours: [1, 3],
  },
  {
    titles: {
      B0050: 'Driver seat belt sensor has a fault',
      B0052: 'Passenger seat belt sensor has a fault',
    },
    meaning:
      'The car cannot tell whether the belt is buckled. ' +
      'The chime may be wrong, and the airbags may not respond as designed.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Make sure the belt latches firmly and book a check within a week.',
    fix:
      'Clear any debris from the buckle, ' +
      'then have a shop check the wiring or replace the buckle.',
    parts: [50, 220],
    laborHours: [0.6, 1.5],
  },
];
