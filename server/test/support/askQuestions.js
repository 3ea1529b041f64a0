// These questions were written by a language model before the matcher existed. Typos are on purpose.
//
// They are asked about one car: "Blue", a 2019 Toyota Camry 2.5L, plate 7ABC123, at 62,000 mi, with
// a paired device, a resting battery of 12.5 V and one open issue, P0420.
// Reminders: "Registration" in 10 days and "Oil change" at 63,000 mi.
// Records: "Oil change" (58,000 mi, $64.50, Quick Lane) and "Front brake pads" (51,000 mi, $280,
// Mill Road Garage).

// Each entry is [question, what a right answer matches], followed by 'stop' where the answer must
// begin by telling the driver to stop driving.
export const EVERYDAY_QUESTIONS = [
  // Trouble codes
  ['what does P0420 mean', /cataly/i],
  ['p0171', /\blean\b|too much air|too little fuel/i],
  ['guy at the parts store plugged his thing in and said its p0301, is that bad', /misfir/i],
  ['wat is code P0455', /\bevap|(gas|fuel) cap|vapou?r/i],
  ['po128 meaning', /thermostat/i],
  ['Can I keep driving with P0442?', /\bevap|(gas|fuel) cap|vapou?r/i],
  ['got a p0135 cod what is it', /(oxygen|o2) sensor/i],

  // Warning lights
  ['red oil can light just came on while im driving', /oil pressure/i, 'stop'],
  ['check engine light is flashing and the car is shaking', /misfir/i, 'stop'],
  ['chek engine lite is on', /check.engine|P0420|cataly/i],
  ['yellow light that looks like a horseshoe with an exclamation point', /t[iy]re.pressure|tpms/i],
  ['red batery light stays on when driving', /alternator|charging/i],
  ['abs light', /anti.?lock|\bABS\b/i],
  ['why is my airbag ligth on', /air.?bag/i],
  ['little car with squiggly lines under it keeps blinking', /traction|stability/i],
  ['temp needle is in the red and theres steam coming out the hood', /overheat|too hot/i, 'stop'],

  // Symptoms
  ['brake pedal goes all the way to the floor', /brake fluid|hydraulic|master cyl/i, 'stop'],
  ['my breaks squeek when i stop', /\bpads?\b/i],
  ['car wont start just clicks', /jump|starter|(dead|weak|flat) battery/i],
  ['smells like rotten eggs', /sul(f|ph)ur|cataly/i],
  ['theres a green puddle under the front of my car this morning', /coolant|antifreeze/i],
  ['steering weel shakes on the highway', /balanc/i],
  [
    'so ever since i hit a pothole last week taking the kids to school the car kind of pulls to the right',
    /align/i,
  ],
  ['ac blowing warm air', /refrigerant|compressor/i],
  ['blue smoke from the exaust', /burn\w* (\w+ )?oil|oil (\w+ ){0,2}burn/i],
  ['loud squeal under the hood on cold mornings', /\bbelt/i],
  ['water dripping under the car after i use the ac is that ok', /condens/i],

  // Service intervals
  ['how often should i change my oil', /^(?=.*\boil\b).*\d,?\d00 (mi|km)/is],
  ['how offen do tires need rotating', /^(?=.*rotat).*\d,?\d00 (mi|km)/is],
  ['when do spark plugs need replacing', /^(?=.*spark plug).*\d,?000/is],
  ['when to change transmision fluid', /^(?=.*transmission).*\d,?000/is],
  ['How long does a cabin air filter last?', /^(?=.*cabin).*(\d,?000|year|month)/is],
  ['do i ever need to change brake fluid', /^(?=.*brake fluid).*(\d,?000|year|month)/is],

  // Repair costs
  ['how much is a new catalitic converter', /^(?=.*cataly).*\$\d/is],
  ['alternator cost', /^(?=.*alternator).*\$\d/is],
  ['shop wants 600 for brake pads am i getting ripped off', /^(?=.*\bpads?\b).*\$\d/is],
  ['how much dose a new battery cost', /^(?=.*battery).*\$\d/is],
  ['what should i expect to pay for an alignment', /^(?=.*align).*\$\d/is],
  ['how much to fix p0420', /^(?=.*(cataly|P0420)).*\$\d/is],

  // The car's own data
  ['is anything wrong with my car', /P0420|cataly/i],
  ['hows Blue doing', /P0420|cataly/i],
  ['is my battery ok', /12\.5/],
  ['whats my battry voltage', /12\.5/],
  ['when is my next oil change due', /63,?000|\b1,?000 mi/i],
  ['when is my registraton due', /registration/i],
  ['anything coming up that i need to do?', /registration/i],
  ['when was my last oil change', /58,?000/],
  ['where did i get my brakes done last time', /Mill Road Garage/i],
  ['how much have i spent on this car', /344\.50?|\$345/],
  ['how many miles are on my car', /62,?000/],
];

// The only right answer to these is "I don't know".
export const OFF_TOPIC_QUESTIONS = [
  'what oil is best for frying chicken',
  'my phone battery dies so fast',
  'how do i fight a speeding ticket',
  'whats the weather tomorow',
  'kitchen sink is leaking',
  'who won the game last night',
  'how much does a haircut cost',
  'my laptop wont start',
  'why am i always so tired',
  'whats the zip code for denver',
  'smoke alarm keeps beeping',
  'tell me a joke',
  'when is spring break',
  'my dog smells really bad',
  'best serch engine',
];
