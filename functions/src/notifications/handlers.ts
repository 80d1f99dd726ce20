import { markNotificationsRead } from './mark-notifications-read';
import { registerPushToken } from './register-push-token';

export const notificationsHandlers = { markNotificationsRead, registerPushToken };
