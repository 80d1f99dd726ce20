import { editAnnouncement } from './edit-announcement';
import { publishAnnouncement } from './publish-announcement';
import { withdrawAnnouncement } from './withdraw-announcement';

export const announcementsHandlers = { editAnnouncement, publishAnnouncement, withdrawAnnouncement };
