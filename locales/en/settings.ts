export const settings = {
  sections: { security: 'Security', preferences: 'Preferences', privacy: 'Privacy' },
  theme: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languageHint: 'Your notifications use it too.',
  languages: { system: 'System', en: 'English', es: 'Español' },
  biometrics: {
    title: 'Biometric lock',
    hint: 'Ask for your face or fingerprint at launch and after 5 minutes away',
    unavailable: 'First add a face or fingerprint in your phone’s settings',
    notRecognized: 'You were not recognized, so the lock is still off.',
  },
  password: {
    title: 'Change password',
    message:
      'Your other phones are signed out within an hour. If you lost one, sign out and use “Forgot your password?”, which blocks it at once.',
    current: 'Current password',
    changed: 'Password changed',
  },
  code: {
    title: 'Replace registration code',
    hint: 'If you lost it or someone else saw it',
    message: 'Your current code stops working and you get a new one. Enter your password to confirm.',
    action: 'Replace my code',
    replaced: 'Your new code',
  },
  version: 'Bellgate version {{appVersion}}',
};
