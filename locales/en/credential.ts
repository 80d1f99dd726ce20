export const credential = {
  id: 'ID {{id}}',
  qrLabel: 'Credential QR code',
  countdown: 'New code in {{seconds}} s · works without signal',
  lockedFields: 'Only the school can change your name, photo and ID.',
  noToken: {
    title: 'No code right now',
    message: 'Connect to get a new one. Meanwhile, staff can find you by name and check your photo.',
  },
  phone: {
    label: 'Phone',
    none: 'No phone yet',
    edit: 'Edit phone',
    hint: 'The gate calls this number when something needs an answer.',
    saved: 'Phone saved',
  },
  tag: { label: 'NFC tag', none: 'No tag assigned' },
};
