export const firstRun = {
  progress: 'Step {{number}} of {{total}}',
  restoreBackup: 'Restore a backup',
  welcome: {
    title: 'Welcome to Porchlight',
    reason: 'It is now your home screen. A few questions will get calls and SOS ready.',
    accept: 'Start',
  },
  launcherChoice: {
    title: 'Use Porchlight as your home screen?',
    reason:
      'Your people and SOS are then always one press away. If not, it works as an ordinary app.',
    accept: 'Yes',
  },
  contacts: {
    title: 'May Porchlight see your contacts?',
    reason: 'You can then add people without typing their numbers. They stay on this phone.',
    accept: 'Allow',
  },
  phone: {
    title: 'May Porchlight make phone calls?',
    reason: 'It rings a person when you tap Call, and rings for help when you hold SOS.',
    accept: 'Allow',
  },
  sendSms: {
    title: 'May Porchlight send text messages?',
    reason: 'When you hold SOS, it texts the people you chose and tells them where you are.',
    accept: 'Allow',
  },
  location: {
    title: 'May Porchlight use your location?',
    reason: 'Your SOS text can then show where you are. Only people you choose get it.',
    accept: 'Allow',
  },
  sosRecipient: {
    title: 'Who should SOS alert first?',
    reason: 'This person gets a text and a call when you hold SOS. You can add more people later.',
    accept: 'Add a person',
  },
  returnShortcut: {
    title: 'Add a shortcut to Porchlight?',
    reason: 'It goes on the phone’s standard home screen. One tap on it brings you back here.',
    accept: 'Add the shortcut',
  },
  defaultHome: {
    title: 'Set the home screen now?',
    reason: 'Choose Porchlight in the list that opens. The Home key will then always lead here.',
    accept: 'Set as home screen',
  },
} as const;
