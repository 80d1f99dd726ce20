export const launch = {
  offline: {
    credentialMessage: 'Check your Wi-Fi or mobile data. Your credential still works at the gate.',
    gateMessage: 'The gate can keep working. Scans are saved on this phone and sent when the connection returns.',
    openCredential: 'Open my credential',
    keepScanning: 'Keep scanning',
    retryFailed: 'Still offline. Bellgate opens by itself when the signal returns.',
    credentialNote: 'The rest of Bellgate opens when you are back online.',
  },
  lock: {
    title: 'Bellgate is locked',
    message: 'Use your face, fingerprint or password to continue.',
    prompt: 'Confirm that it’s you',
    useBiometrics: 'Use face or fingerprint',
    usePassword: 'Use my password',
    unlock: 'Unlock',
  },
  update: {
    title: 'Update required',
    message: 'This version of Bellgate no longer works with your school. Update it to continue.',
    versions: 'You have {{appVersion}}. You need {{minimumVersion}} or later.',
    action: 'Update Bellgate',
    searchStore: 'Open your phone’s app store and search for Bellgate.',
  },
};
