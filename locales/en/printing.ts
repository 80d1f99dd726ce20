import type { PrintingReason } from '@/domain/printing/reasons';

export const printing = {
  printAgain: 'Print again',
  preparing: 'Preparing the pages',
  overLimit: 'Up to {{limit}} can be printed at a time. Filter by group to print them in parts.',
  letters: {
    tab: 'Letters',
    title: 'Registration letters',
    print_one: 'Print {{count}} letter',
    print_other: 'Print {{count}} letters',
    confirm_one: 'Issue code and print',
    confirm_other: 'Issue codes and print',
    explanation:
      'Each letter has a personal code to register in the app. Hand it over in person or in a sealed envelope.',
    warning_one: 'Printing issues a new code. Any earlier letter or code for this person stops working.',
    warning_other: 'Printing issues new codes. Any earlier letters or codes for these people stop working.',
    ready: 'Ready. Check the printout before you close this: the codes cannot be shown again.',
    skipped_one: '{{count}} person has already registered and gets no letter.',
    skipped_other: '{{count}} people have already registered and get no letter.',
    scopes: { everyone: 'Whole school', masters: 'Master relatives', employees: 'Staff and suppliers' },
    groupScope: 'Families of {{name}}',
    empty: {
      title: 'No letters to print',
      message: 'No one here is waiting to register. Add people or import the roster to print theirs.',
    },
  },
  cards: {
    tab: 'Student cards',
    title: 'Student cards',
    print_one: 'Print {{count}} card',
    print_other: 'Print {{count}} cards',
    confirm_one: 'Print the card',
    confirm_other: 'Print the cards',
    explanation:
      'A card identifies a student at the gate for one year, and lets no one collect them. Cards printed earlier keep working.',
    ready: 'Ready. Print at actual size and cut along the border.',
    empty: { title: 'No cards to print', message: 'There are no students here. Add them or import the roster first.' },
  },
  letter: {
    subject: 'Your Bellgate account',
    greeting: 'Dear {{name}},',
    familyIntroduction:
      'Our school uses the Bellgate app so that every child goes home with the right person. Please register to get the credential that you show at the gate when you pick up {{students}}.',
    introduction:
      'Our school uses the Bellgate app to control who comes in and who picks up each child. Please register to get your account and your credential.',
    code: 'Your registration code',
    steps: {
      install: { title: 'Install Bellgate', body: 'Get the app on your phone from the App Store or Google Play.' },
      register: {
        title: 'Register with your code',
        body: 'Open the app, tap “$t(signUp.register.link)”, type the code above and set your password.',
      },
      photo: {
        title: 'Check your credential',
        body: 'Add your photo if the app asks for it. The credential works even when you have no signal.',
      },
    },
    keepTitle: 'Keep this letter in a safe place.',
    keepBody:
      'The code is only for you, and it also recovers your account if you forget your password. If you lose it, tell the school office right away.',
  },
  card: { group: 'Group', purpose: 'Student ID. Not valid for pickup.', validUntil: 'Valid until {{date}}' },
};

export const printingReasons: Record<PrintingReason, string> = {
  nothingToPrint: 'There is nothing to print: the people you chose have registered or are no longer active.',
  printerUnavailable: 'Printing did not start. Check that this device can print, then try again.',
};
