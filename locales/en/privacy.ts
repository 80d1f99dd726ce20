export const privacy = {
  title: 'Privacy notice',
  intro: 'Read how {{schoolName}} uses your data before you create an account.',
  accept: 'Accept and continue',
  sections: {
    data: {
      title: 'What is kept',
      body: '{{schoolName}} keeps your name, photo, e-mail and phone, and a record of each entry, exit and pickup. For a family it also keeps its students, address, medical record, attendance notices and signed documents.',
    },
    purpose: {
      title: 'Why',
      body: 'To recognize you at the gate, to hand each student only to an authorized person, and to send you school notices. Bellgate shows no advertising and does not use your location.',
    },
    access: {
      title: 'Who sees it',
      body: 'Your family and the school’s staff, each as far as their role needs. During a pickup, your name and photo appear on the school’s pickup screen. The data is stored on Google’s Firebase service.',
    },
    device: {
      title: 'On your phone',
      body: 'Your credential and photos are saved so that they work without signal, and are erased when you sign out. If you use the biometric lock, your phone does the check and Bellgate receives only the result.',
    },
    rights: {
      title: 'Your choices',
      body: 'Ask the school office to see or correct your data. In Settings you can request the deletion of your account. The school then keeps its logs without your name, and the documents that you signed.',
    },
  },
};
