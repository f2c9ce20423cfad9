export const DEVICE_MESSAGES = {
  unreachable: 'The server cannot be reached. Check your connection and the server address.',
  deviceFull: 'This device has no room to store the edit, so it was not saved. Free some space and try again.',
  notAnAddress: 'Enter an address such as https://fire.example.com.',
  insecureAddress: 'Use an https:// address. Plain http is only for this device itself.',
  unknownAnswer: 'The server gave an answer that this app does not understand ({{status}}). Check the server address.',
  newerStorage: 'A newer version of this app has been used on this device. Update the app to open your records.',
  changedWhileOpen: 'This was changed on another device after you opened it. Save again to replace that change.',
  damagedEdit: 'An edit stored on this device is damaged, and cannot be sent. Enter it again if it is missing.',
  alreadyResolved: 'This edit has already been fixed or discarded.',
  unexpected: 'Something went wrong. Try again.',
} as const;
