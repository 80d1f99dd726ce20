import { lookUpAuthorizedPeople } from './look-up-authorized-people';

export const studentLogHandlers = { lookUpAuthorizedPeople };
