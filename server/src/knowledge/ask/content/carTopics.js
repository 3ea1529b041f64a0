/** Questions that the car's own data answers. `isBroad` ones fit only if nothing else is named. */
export const carTopics = [
  {
    id: 'health',
    isBroad: true,
    cues: `wrong|broken|code|canDrive|roadTrip, car|engine|everything|it fine,
      howIs car|engine|it, fine whatIs|check, fix need|whatIs|should, car check, need attention,
      cost|howMuch fix, device say|find|found|result, cost|howMuch it|that|this,
      roadTrip fine|prepare|canI, whatIs|about car about, whatIs code mean|car, fine report`,
  },
  {
    id: 'battery',
    cues: `volts, battery volts,
      battery fine|howIs|level|low|weak|check|reading|charge|test -light -keyFob -howTo,
      battery howMuch charge|left`,
  },
  {
    id: 'reminders',
    isBroad: true,
    cues: 'reminder, due, service due|reminder|need -howMuch -cost',
  },
  { id: 'registration', cues: 'registration, registration due|when' },
  {
    id: 'records',
    isBroad: true,
    cues: 'record, past|latest service|fix|shop|mechanic|work|done, service record',
  },
  {
    id: 'spending',
    isBroad: true,
    cues: 'spent, spent service|fix|car|howMuch, past cost|howMuch far',
  },
  {
    id: 'odometer',
    isBroad: true,
    cues: 'odometer, mileage -bad -poor, when car|it has|have|on|done|driven -service -due',
  },
  { id: 'emissions', cues: 'emissions pass|prepare|fail|notWorking|fine' },
  {
    id: 'identity',
    isBroad: true,
    cues: `plate, vin,
      whatIs|which car is|have|this -code -wrong -broken -fine -due -reminder -record -service,
      whatIs|which year|model|engine, engine size`,
  },
  { id: 'device', isBroad: true, cues: 'device, device past|latest|connected|paired|pair' },
];
