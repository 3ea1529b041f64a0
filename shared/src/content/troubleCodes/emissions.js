export default [
  {
    titles: {
      P0420: 'Catalytic converter efficiency is low (bank 1)',
      P0430: 'Catalytic converter efficiency is low (bank 2)',
      P0421: 'First catalytic converter is weak (bank 1)',
      P0431: 'First catalytic converter is weak (bank 2)',
    },
    meaning:
      'The part that cleans the exhaust is not working as well as it should. ' +
      'The car usually drives normally but will fail an emissions test.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Book a check within two weeks, ' +
      'or right away if the car loses power or smells of rotten eggs.',
    fix:
      'Rule out an exhaust leak, a misfire or a bad oxygen sensor before ' +
      'replacing the converter. Ask whether the emissions warranty covers it.',
    parts: [400, 1600],
    laborHours: [1, 2.5],
    growsWithEngine: true,
  },
  {
    titles: {
      P0455: 'Large leak in the fuel vapor system',
      P0457: 'Gas cap is loose or missing',
    },
    meaning:
      'Fuel fumes are escaping from the tank, most often past the gas cap. ' +
      'The car will drive normally.',
    severity: 'low',
    safeToDrive: 'yes',
    advice:
      'Tighten the gas cap and give the light a few days to clear, ' +
      'but see a shop now if you smell strong fuel.',
    fix:
      'Tighten or replace the cap. ' +
      'If the light stays on, a shop can find the leaking hose or valve.',
    parts: [0, 150],
    laborHours: [0, 1.5],
  },
  {
    titles: {
      P0440: 'Fuel vapor system has a fault',
      P0442: 'Small leak in the fuel vapor system',
      P0456: 'Very small leak in the fuel vapor system',
    },
    meaning:
      'The system that traps fumes from the fuel tank is not sealing properly. ' +
      'The car will drive normally.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Tighten the gas cap, and book a check if the light is still on in a week.',
    fix:
      'Try a new gas cap first. ' +
      'After that, a smoke test can find a cracked hose or leaking valve.',
    parts: [15, 200],
    laborHours: [0.3, 2],
  },
  {
    titles: {
      P0441: 'Fuel vapor purge flow is wrong',
      P0443: 'Fuel vapor purge valve has a fault',
      P0444: 'Fuel vapor purge valve has an open circuit',
      P0445: 'Fuel vapor purge valve has a short circuit',
      P0458: 'Fuel vapor purge valve signal is low',
      P0459: 'Fuel vapor purge valve signal is high',
      P0496: 'Fuel vapor purge flow is too high',
    },
    meaning:
      'The valve that sends fuel tank fumes to the engine is not working properly. ' +
      'The car may be hard to start after a fill-up.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it fixed within a month, or sooner if it stalls.',
    fix: 'Check the hoses and connector, then replace the purge valve.',
    parts: [30, 150],
    laborHours: [0.5, 1.2],
  },
  {
    titles: {
      P0446: 'Fuel tank vent control has a fault',
      P0447: 'Fuel tank vent valve has an open circuit',
      P0448: 'Fuel tank vent valve has a short circuit',
      P0449: 'Fuel tank vent valve has an electrical fault',
    },
    meaning:
      'The valve that lets the fuel tank breathe is blocked or not responding. ' +
      'The pump may keep clicking off when you fill up.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Avoid topping off the tank and have it fixed within a month.',
    fix: 'Clear any dirt from the vent and check its wiring, then replace the vent valve.',
    parts: [35, 250],
    laborHours: [0.6, 1.5],
  },
  {
    titles: {
      P0450: 'Fuel vapor pressure sensor has a fault',
      P0451: 'Fuel vapor pressure reading looks wrong',
      P0452: 'Fuel vapor pressure signal is low',
      P0453: 'Fuel vapor pressure signal is high',
    },
    meaning:
      'The sensor that checks the fuel tank for escaping fumes is unreliable. ' +
      'The car will drive normally.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it fixed within a month, or before an emissions test.',
    fix: 'Check the wiring and hoses, then replace the sensor.',
    parts: [40, 200],
    laborHours: [0.8, 2.5],
  },
  {
    titles: {
      P0400: 'Exhaust recirculation flow is wrong',
      P0401: 'Exhaust recirculation flow is too low',
      P0402: 'Exhaust recirculation flow is too high',
    },
    meaning:
      'The system that reuses some exhaust to cut pollution is clogged or stuck. ' +
      'The engine may ping, idle roughly or stall.',
    severity: 'medium',
    safeToDrive: 'yes',
    advice: 'Book a check within two weeks, or right away if it stalls.',
    fix:
      'Clean the soot from the exhaust gas recirculation (EGR) valve and its passages. ' +
      'Replace the valve if it still sticks.',
    parts: [20, 400],
    laborHours: [1, 3],
  },
  {
    titles: {
      P0403: 'Exhaust recirculation valve has a fault',
      P0404: 'Exhaust recirculation valve is out of position',
      P0405: 'Exhaust recirculation sensor signal is low',
      P0406: 'Exhaust recirculation sensor signal is high',
    },
    meaning:
      'The computer cannot control or track a valve that helps cut pollution. ' +
      'The car may idle roughly or hesitate.',
    severity: 'medium',
    safeToDrive: 'yes',
    advice: 'Book a check within two weeks, or right away if it stalls.',
    fix: 'Check the wiring, then clean or replace the exhaust gas recirculation (EGR) valve.',
    parts: [90, 400],
    laborHours: [0.8, 2],
  },
  {
    titles: {
      P0410: 'Exhaust air pump system has a fault',
      P0411: 'Exhaust air pump flow is wrong',
      P0418: 'Exhaust air pump control has a fault',
      P0491: 'Exhaust air pump flow is too low (bank 1)',
      P0492: 'Exhaust air pump flow is too low (bank 2)',
    },
    meaning:
      'The system that helps clean the exhaust after a cold start is not working. ' +
      'You may hear a loud whir at startup.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it fixed within a month, or sooner if power drops.',
    fix: 'Check the fuse, relay and hoses, then test the secondary air pump and its valve.',
    parts: [25, 650],
    laborHours: [1, 3],
  },
  {
    titles: {
      P2440: 'Exhaust air valve is stuck open (bank 1)',
    },
    meaning:
      'A valve that should open only after a cold start is staying open. ' +
      'Some cars limit power when this happens.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Leave extra room to merge and book a check within a week.',
    fix:
      'Check the wiring, then replace the secondary air valve, ' +
      'and its pump if that is damaged too.',
    parts: [150, 800],
    laborHours: [1.5, 4],
    growsWithEngine: true,
  },
];
