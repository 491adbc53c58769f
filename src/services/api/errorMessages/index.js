import {ACCESS_MESSAGES} from './access';
import {GENERAL_MESSAGES} from './general';
import {TICKET_MESSAGES} from './tickets';

/** The users' words for each error code. */
export const ERROR_MESSAGES = {
  ...GENERAL_MESSAGES,
  ...ACCESS_MESSAGES,
  ...TICKET_MESSAGES,
};
