export const sosAlert = {
  help: 'HELP needed.',
  test: 'TEST of my SOS button. No help is needed.',
  location: 'Location: {{link}} (±{{accuracy}} m, {{time}})',
  lastKnownLocation: 'Location: {{link}} (±{{accuracy}} m, {{time}}), last known',
  locationUnavailable: 'Current location unavailable.',
  locationFollows: 'Location follows.',
  allClear: 'I am safe now. My SOS is over.',
} as const;
