import type { HelpReason } from '@/domain/help/reasons';

export const help = {
  tutorials: 'Video tutorials',
  guides: 'Quick guides',
  openScreen: 'Take me there',
  opensInBrowser: 'Opens in your browser',
  openFailed: 'This video could not be opened on this phone.',
  add: 'Add a video',
  edit: 'Edit video',
  empty: {
    title: 'No videos yet',
    message: 'The guides below cover the basics.',
    admin: 'Add links to your school’s own tutorials.',
  },
  form: {
    title: 'Title',
    url: 'Link to the video',
    urlHint: 'Paste a link that starts with https://',
    roles: 'Who it is for',
    everyone: 'Everyone',
    saved: 'Video saved',
  },
  delete: {
    title: 'Remove this video?',
    message: '“{{title}}” disappears from Help for everyone.',
    action: 'Remove video',
    done: 'Video removed',
  },
};

export const helpReasons: Record<HelpReason, string> = {
  tutorialLimitReached: 'Help holds up to {{limit}} videos. Remove one first.',
};
