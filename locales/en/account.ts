import type { AccountReason } from '@/domain/account/reasons';

export const account = {
  tagline: 'Every child home with the right person',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  newPasswordHint: '8 characters or more',
  registrationCode: 'Registration code',
  signIn: 'Sign in',
  sessionRevoked:
    'You were signed out because your password was changed or the school reissued your credential. If you did not expect this, call the school office.',
  slowRequest: 'This is taking longer than usual. You can keep waiting or try again.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'Your credential and the saved photos are removed from this phone. You need a connection to sign in again.',
    unsentScans_one: '{{count}} scan has not been sent. It stays on this phone until gate staff sign in again.',
    unsentScans_other: '{{count}} scans have not been sent. They stay on this phone until gate staff sign in again.',
    gateOffline: 'This gate is offline. No one can scan with this phone until the connection returns.',
  },
  status: {
    pending: {
      title: 'Waiting for confirmation',
      message: 'The master relative of your family has to confirm you first. Bellgate opens as soon as they do.',
      addPhoto: 'Add your photo, so that the master relative of your family can recognize and confirm you.',
    },
    suspended: { title: 'Your access is paused', message: 'Contact the school office to find out more.' },
    expired: { title: 'Your access has ended', message: 'Ask the school office if you need more time.' },
    deleted: {
      title: 'This account was removed',
      message: 'Contact your family or the school office if you did not expect this.',
    },
  },
  photo: {
    title: 'Credential photo',
    add: 'Add a photo',
    replace: 'Replace photo',
    hint: 'Show the whole face, in good light. Once it is saved, only the school office can replace it.',
    replaceHint: 'Gate staff see the new photo at once. The current one is deleted.',
    save: 'Save photo',
    saved: 'Photo saved',
  },
  settings: {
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
      message: 'Your other phones are signed out at once, and their QR codes stop working. You stay signed in here.',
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
  },
  ownCode: {
    label: 'Your registration code',
    shownOnce: 'It is shown only this once. Write it down and do not share it.',
    confirm: 'I saved my code',
  },
};

export const accountReasons: Record<AccountReason, string> = {
  wrongPassword: 'Wrong e-mail or password. Check both and try again.',
  photoAlreadySet: 'There is already a photo on file. Only the school office can replace it.',
  wrongCurrentPassword: 'Wrong password. Check it and try again.',
  registrationCodeNotValid: 'Code not valid. Check it, or ask the school office for a new one.',
  recoveryNotValid: 'Code not valid for this e-mail. Use the e-mail that you sign in with.',
  alreadySignedUp: 'This code already has an account. Sign in, or reset the password.',
  signUpInProgress: 'This registration is still being processed. Try again in a minute.',
  notSignedUp: 'This code has no account yet. Use it to register first.',
  signInEmailInUse: 'Another account already uses this e-mail. Use a different one.',
  tooManyCodeAttempts: 'Too many wrong tries. Try again later, or switch between Wi-Fi and mobile data.',
  successorRequired: 'This family still has students. Another relative has to become its master first.',
  lastAdminRequired: 'This is the school’s only admin. Another admin has to register first.',
  accountDisabled: 'This account is turned off. Contact the school office.',
};
