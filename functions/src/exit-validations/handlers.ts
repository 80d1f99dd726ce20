import { answerExitValidation } from './answer-exit-validation';
import { recordPhoneAnswer } from './record-phone-answer';
import { requestExitValidation } from './request-exit-validation';

export const exitValidationsHandlers = { answerExitValidation, recordPhoneAnswer, requestExitValidation };
