export const notifications = {
  serviceChannel: 'Sending in progress',
  sharingChannel: 'Location sharing',
  medicalIdChannel: 'Medical ID on the lock screen',
  sosJobTitle: 'SOS is getting help',
  locationJobTitle: 'Sending your location',
  wakeJobTitle: 'Checking for messages to send',
} as const;
