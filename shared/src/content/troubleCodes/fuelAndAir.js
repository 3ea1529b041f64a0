export default [
  {
    titles: {
      P0171: 'Engine is getting too little fuel (bank 1)',
      P0174: 'Engine is getting too little fuel (bank 2)',
      P2187: 'Too little fuel at idle (bank 1)',
      P2189: 'Too little fuel at idle (bank 2)',
    },
    meaning:
      'The engine is running lean, with too much air for the fuel it gets. ' +
      'It may idle roughly or hesitate.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Drive gently and book a check within a week.',
    fix:
      'Look for a cracked or loose air hose and clean the airflow sensor. ' +
      'If that fails, test the fuel pressure.',
    parts: [15, 350],
    laborHours: [1, 2.5],
  },
  {
    titles: {
      P0172: 'Engine is getting too much fuel (bank 1)',
      P0175: 'Engine is getting too much fuel (bank 2)',
      P2188: 'Too much fuel at idle (bank 1)',
      P2190: 'Too much fuel at idle (bank 2)',
    },
    meaning:
      'The engine is running rich, with more fuel than it can burn. ' +
      'You may notice poor mileage or dark, smelly exhaust.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Book a check within a week, before the extra fuel harms the catalytic converter.',
    fix:
      'Check the air filter and airflow sensor, ' +
      'then test for a stuck purge valve or a leaking injector.',
    parts: [20, 400],
    laborHours: [1, 2.5],
  },
  {
    titles: {
      P2279: 'Air is leaking into the engine (bank 1)',
      P0068: 'Airflow does not match the throttle position',
    },
    meaning:
      'The air reaching the engine is not what the computer expects. ' +
      'The idle may be rough or high, and power may drop.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Drive gently and book a check within a week, or right away if it stalls.',
    fix: 'Look for a split or loose intake hose, then clean the throttle body and airflow sensor.',
    parts: [15, 250],
    laborHours: [0.8, 2],
  },
  {
    titles: {
      P0100: 'Airflow sensor has an electrical fault',
      P0101: 'Airflow sensor reading looks wrong',
      P0102: 'Airflow sensor signal is low',
      P0103: 'Airflow sensor signal is high',
    },
    meaning:
      'The sensor that measures air entering the engine is unreliable. ' +
      'The car may hesitate, stall or use more fuel.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Drive gently and book a check within a week, or right away if it stalls.',
    fix:
      'Check the air filter, hose and connector, and clean the mass airflow sensor. ' +
      'Replace it if the code returns.',
    parts: [15, 300],
    laborHours: [0.5, 1.2],
  },
  {
    titles: {
      P0106: 'Intake pressure sensor reading looks wrong',
      P0107: 'Intake pressure sensor signal is low',
      P0108: 'Intake pressure sensor signal is high',
    },
    meaning:
      'The sensor that tells how hard the engine is working is unreliable. ' +
      'The car may idle roughly or feel sluggish.',
    severity: 'medium',
    safeToDrive: 'caution',
    advice: 'Drive gently and book a check within a week.',
    fix:
      'Check for a loose hose or connector, ' +
      'then clean or replace the manifold pressure (MAP) sensor.',
    parts: [30, 160],
    laborHours: [0.5, 1.2],
  },
  {
    titles: {
      P0110: 'Intake air temperature sensor has a fault',
      P0111: 'Intake air temperature reading looks wrong',
      P0112: 'Intake air temperature signal is low',
      P0113: 'Intake air temperature signal is high',
    },
    meaning:
      'The computer cannot tell how warm the incoming air is. ' +
      'You may notice nothing, or harder cold starts.',
    severity: 'low',
    safeToDrive: 'yes',
    advice: 'Keep driving and have it checked within a month.',
    fix:
      'Make sure the sensor is plugged in, especially after an air filter change. ' +
      'If it is, replace it.',
    parts: [20, 180],
    laborHours: [0.4, 1],
  },
  {
    titles: {
      P2004: 'Intake flaps are stuck open (bank 1)',
      P2006: 'Intake flaps are stuck closed (bank 1)',
      P2015: 'Intake flap sensor reading looks wrong (bank 1)',
    },
    meaning:
      'Small flaps that guide air into the engine are not moving as expected. ' +
      'The car may feel weak at some speeds.',
    severity: 'medium',
    safeToDrive: 'yes',
    advice: 'Book a check within two weeks.',
    fix:
      'Check the linkage and the part that moves it. ' +
      'Worn flaps often mean a new intake manifold.',
    parts: [80, 600],
    laborHours: [1, 3.5],
    growsWithEngine: true,
  },
];
