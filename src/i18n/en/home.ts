export const home = {
  moreApps: 'More Apps',
  sendLocation: 'Send My Location',
  switchHome: 'Switch Home',
  settings: 'Settings',
  medicalId: 'Medical ID',
  addContact: 'Tap to add a person, tile {{number}}',
  timeAndDate: 'It is {{time}}, {{weekday}} {{date}}',
} as const;
