export default [
  {
    titles: {
      P0120: 'Throttle sensor A has an electrical fault',
      P0121: 'Throttle sensor A reading looks wrong',
      P0122: 'Throttle sensor A signal is low',
      P0123: 'Throttle sensor A signal is high',
      P0220: 'Throttle sensor B has an electrical fault',
      P0221: 'Throttle sensor B reading looks wrong',
      P0222: 'Throttle sensor B signal is low',
      P0223: 'Throttle sensor B signal is high',
      P2135: 'Throttle sensors A and B disagree',
    },
    meaning:
      'The computer is unsure how far the throttle is open. ' +
      'The car may surge or suddenly drop to very low power.',
    severity: 'high',
    safeToDrive: 'caution',
    advice:
      'Stay off the highway and get to a shop today, ' +
      'or tow it if it surges or will not keep up with traffic.',
    fix:
      'Check the connector and clean the throttle body. ' +
      'If the code returns, replace the sensor or the throttle body.',
    parts: [50, 450],
    laborHours: [0.8, 1.8],
  },
  {
    titles: {
      P2122: 'Gas pedal sensor D signal is low',
      P2123: 'Gas pedal sensor D signal is high',
      P2127: 'Gas pedal sensor E signal is low',
      P2128: 'Gas pedal sensor E signal is high',
      P2138: 'Gas pedal sensors D and E disagree',
    },
    meaning:
      'The computer is unsure how far you are pressing the gas pedal. ' +
      'The car may suddenly drop to very low power.',
    severity: 'high',
    safeToDrive: 'caution',
    advice:
      'Stay off the highway and get to a shop today, ' +
      'or tow it if the pedal does not respond normally.',
    fix: 'Check the connector at the pedal, then replace the pedal and its built-in sensors.',
    parts: [70, 250],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P2101: 'Throttle motor is not working properly',
      P2111: 'Throttle is stuck open',
      P2112: 'Throttle is stuck closed',
      P2119: 'Throttle is not moving as it should',
    },
    meaning:
      'The valve that controls engine power is not following the gas pedal. ' +
      'The engine may race, stall or barely move the car.',
    severity: 'high',
    safeToDrive: 'no',
    advice:
      'Pull over safely and call for a tow; if the engine races, ' +
      'brake firmly and shift to neutral first.',
    fix: 'Clean the throttle body and check its wiring. Replace it if it still sticks.',
    parts: [15, 550],
    laborHours: [0.8, 2],
  },
  {
    titles: {
      P2110: 'Engine speed is being limited for safety',
    },
    meaning:
      'The computer found another fault and cut engine power on purpose. ' +
      'The car will be very slow.',
    severity: 'high',
    safeToDrive: 'caution',
    advice: 'Get out of fast traffic, and have it towed unless a shop is close by.',
    fix: 'The other codes stored with this one show what needs repair.',
  },
  {
    titles: {
      P0505: 'Idle speed control has a fault',
      P0506: 'Idle speed is too low',
      P0507: 'Idle speed is too high',
    },
    meaning:
      'The engine is not holding the right speed when you stop. ' +
      'It may shudder, stall or rev higher than usual.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Keep a firm foot on the brake at stops and book a check within a week.',
    fix:
      'Clean the throttle body, look for air leaks and reset the idle. ' +
      'Older cars may need a new idle valve.',
    parts: [10, 300],
    laborHours: [0.6, 1.5],
  },
];
