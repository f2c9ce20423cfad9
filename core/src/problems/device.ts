export const DEVICE_MESSAGES = {
  unreachable: 'The server cannot be reached. Check your connection and the server address.',
  deviceFull: 'This device has no room to store the edit, so it was not saved. Free some space and try again.',
  notAnAddress: 'Enter an address such as https://fire.example.com.',
  insecureAddress: 'Use an https:// address. Plain http is only for this device itself.',
  unexpected: 'Something went wrong. Try again.',
} as const;
