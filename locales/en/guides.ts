export const guides = {
  pickup: {
    title: 'Pick up your students',
    steps: [
      'When you reach the school, tap “Request pickup” on Home.',
      'Choose who you are picking up and tap “I’m here”.',
      'Staff check your photo. Home then shows which island to go to.',
      'With no signal, show your credential at the gate instead.',
    ],
  },
  authorization: {
    title: 'Let someone else pick up once',
    steps: [
      'Open Family and tap “Temporary authorization”.',
      'Choose the students, add the person’s name and photo, and set how long it is valid.',
      'Tap “Create code” and share it. They show the QR or say the code, with no app.',
      'If plans change, open it under Codes and tap “Revoke code”.',
    ],
  },
  invitation: {
    title: 'Add a relative',
    steps: [
      'Open Family, tap “Invite” and send them the key. It works once, for 24 hours.',
      'They open Bellgate, tap “I have an invitation key” and add a photo.',
      'Check their photo in Family and tap “Confirm”. Until then, they cannot pick up.',
    ],
  },
  exitValidation: {
    title: 'Answer an exit request',
    steps: [
      'If your student needs your permission to leave with no adult, the gate sends you a notification.',
      'Open it and tap “Approve this exit” or “Deny”. An approval covers one exit that day.',
      'Your student stays at school until you answer. The gate may also call you.',
    ],
  },
  documents: {
    title: 'Accept or sign a document',
    steps: [
      'Open Documents, choose one under Pending and read it.',
      'Tap “Send me the code” and enter the 6 digits from your notifications.',
      'Sign with your finger if it asks you to, then accept. It stays under Attended.',
    ],
  },
  justification: {
    title: 'Justify an absence',
    steps: [
      'Open Attendance and choose the notice.',
      'Add a photo or PDF of up to 10 MB.',
      'Tap “Send justification”.',
    ],
  },
  busPass: {
    title: 'Use the school bus',
    steps: [
      'Open Transport to see your student’s route and stop. The school office assigns them.',
      'Tap “Boarding pass”, then “Print the pass”, for your student to carry.',
      'Staff scan it at the bus. From then on, no one can pick up your student at the gate.',
    ],
  },
  schoolSetup: {
    title: 'Set up your school',
    steps: [
      'Open “Import roster” and choose a CSV file. You check everything before it is saved.',
      'From Home, add your Islands and Exit schedules, and review Policies.',
      'Add gate staff and viewer operators in People.',
      'Print registration letters in “Letters and cards”, and hand them over in person.',
    ],
  },
  restriction: {
    title: 'Enforce a custody order',
    steps: [
      'Open Restrictions and add one for the student.',
      'If the person has an account, choose it. It is suspended, and the family’s codes are revoked.',
      'Otherwise add their name and photo. Staff must check that alert before each release.',
    ],
  },
  routes: {
    title: 'Set up a bus route',
    steps: [
      'Open Routes, tap “New route” and add each stop with its time.',
      'Tap “Assign students” and choose a stop. Each family gets a boarding pass.',
      'If a pass is lost, tap the student and then “Reissue the pass”.',
    ],
  },
  handover: {
    title: 'Hand over a student',
    steps: [
      'In Scan, read the adult’s QR or tag, type their code, or tap “Find by name”.',
      'Compare the photo with the person. Amber means not family. On red, release no one.',
      'Tap “Add to carousel”, or “Exit” if the students are already with you.',
      'In Carousel, tap “Deliver” when the student reaches the adult.',
    ],
  },
  loneExit: {
    title: 'A student leaves with no adult',
    steps: [
      'Find the student in Students and tap “Exit”.',
      'If they need master validation, the family is asked. Keep the student with you.',
      'Register the exit once it is approved. With no answer, call the family.',
    ],
  },
  offlineGate: {
    title: 'Work with no signal',
    steps: [
      'Keep scanning. Entries, family handovers and bus boarding all work offline.',
      'People who are not family, exits that need validation and “Add to carousel” need a connection.',
      'Scans are sent when the signal returns. Open Sync to see any that were refused.',
    ],
  },
  boarding: {
    title: 'Board a bus',
    steps: [
      'Open “Bus boarding”, choose the route and tap “Scan passes”.',
      'Check each photo and tap “Board the bus”. For a student with no pass, tap their name in the list.',
      'Before the bus leaves, check who is under “To board”.',
    ],
  },
  eventAttendance: {
    title: 'Work the door of an event',
    steps: [
      'On the day of the event, open it in Events and tap “Scan attendance”.',
      'Each scan says Allowed, Not invited or Already registered.',
      'Check the photo and tap “Register attendance”. This step needs a connection.',
    ],
  },
  viewer: {
    title: 'Read the viewer',
    steps: [
      'Tap “Open the viewer” on Home. Each island lists its students in order.',
      'An amber banner warns when someone who is not family is collecting.',
      'If “Live” changes to “Reconnecting”, the order may be out of date. Ask the gate.',
    ],
  },
  flag: {
    title: 'Flag a pickup that looks wrong',
    steps: [
      'Tap the student on the viewer.',
      'Choose a reason and tap “Flag for the gate”.',
      'Gate staff must check your flag before they can deliver the student.',
    ],
  },
  temporaryAccess: {
    title: 'Come in and leave',
    steps: [
      'Tap “Open my credential” on Home and show it at the gate.',
      'Show it again when you leave, so that the school knows who is on campus.',
      'Home shows when your access ends. The school office can extend it.',
    ],
  },
  credential: {
    title: 'Use your credential',
    steps: [
      'Open Credential and hold the QR up to the gate’s phone.',
      'The QR changes every minute, so a screenshot does not work.',
      'Open Bellgate once a day with a connection, and it also works with no signal.',
      'No phone with you? Staff can find you by name and check your photo.',
    ],
  },
  accountSafety: {
    title: 'Protect or recover your account',
    steps: [
      'In Settings, lock Bellgate with your fingerprint or face.',
      'Keep your registration code somewhere safe.',
      'If you lose your password or phone, tap “Forgot your password?” and enter that code and your e-mail. Every other phone is signed out.',
    ],
  },
};
