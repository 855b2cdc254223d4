export const locationSms = {
  current: 'My location: {{link}} (within {{accuracy}} m, {{time}}).',
  lastKnown: 'My last known location: {{link}} (within {{accuracy}} m, {{time}}).',
  unavailable: 'Current location unavailable.',
  battery: 'Battery {{percent}}%.',
  lowBattery: 'My phone may soon turn off.',
  homeSafe: 'I am home safe.',
  pickMeUp: 'Please pick me up.',
} as const;
