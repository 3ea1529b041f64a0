/** How the common warning lights are asked about. The others are found by their description. */
export const LIGHT_CUES = {
  'oil-pressure': `light oil -oilChange -level -reset -service, light oil pressure|red,
    oil pressure gauge|lost|low|not|zero|0`,
  'engine-temperature':
    'light temperature|overheat -blue -transmission, light coolant red|temperature',
  battery: 'light battery|alternator -dead -keyFob -noStart  -flat, light charging',
  'brake-system': 'light brake -pad -pads -abs -worn, light brakeFluid, light brake abs and|both',
  'parking-brake': 'light parkingBrake',
  airbag: 'light airbag',
  'seat-belt': 'light seatBelt',
  'power-steering': 'light steering',
  'transmission-temperature':
    'light transmission temperature|hot|overheat, transmission overheat|hot',
  'check-engine': 'checkEngine, checkEngine gasCap|fuel',
  'check-engine-flashing': 'checkEngine flashing, checkEngine shake|misfire',
  'tire-pressure':
    'light tire, light tire pressure|low|air, tpms, light tpms, light low pressure -oil',
  abs: 'light abs, light abs traction',
  'stability-control': 'light traction',
  'low-fuel': 'light fuel -water -drops -smell -leak -checkEngine',
  'fuel-cap': 'light gasCap -checkEngine',
  'oil-level': 'light oil level|amber',
  'coolant-level': 'light coolant, light coolant low|level',
  'washer-fluid': 'light washerFluid',
  'service-due': 'light service|oilChange|wrench -checkEngine, service required|reqd',
  transmission: 'light transmission',
  'engine-cold': 'light temperature blue, light coolant blue',
};
