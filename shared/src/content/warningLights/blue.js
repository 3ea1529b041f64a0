export default [
  {
    id: 'high-beam',
    name: 'High beams',
    color: 'blue',
    symbol: 'high-beam',
    meaning: 'The high beams are on.',
    urgency: 'info',
    safeToDrive: 'yes',
    advice: 'Switch to low beams for oncoming traffic, behind another car and in fog.',
    words: [
      'brights',
      'headlights',
      'full beam',
      'main beam',
      'd with straight lines',
      'jellyfish',
    ],
  },
  {
    id: 'engine-cold',
    name: 'Engine cold',
    color: 'blue',
    symbol: 'coolant-temperature',
    meaning: 'The engine has not warmed up yet.',
    urgency: 'info',
    safeToDrive: 'yes',
    advice:
      'Drive gently until the light goes out. If it stays on for a whole drive, have the thermostat checked.',
    words: ['thermometer in water', 'coolant temperature', 'temp', 'sailboat'],
  },
];
