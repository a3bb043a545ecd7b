import {DATE_ORDER_MESSAGE, FUTURE_TIME_MESSAGE} from '~domain/fieldRules';
import {LIMITS} from '~domain/limits';
import {formatInteger} from '~domain/text';
import ValidationError from '~domain/ValidationError';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

export const VALIDATION_MESSAGES = {
  anotherJobActive: 'Another job is already under way.',
  catalogFull: `The list is full. It holds ${formatInteger(LIMITS.priceItemCount)} prices and ${formatInteger(LIMITS.equipmentKindCount)} equipment kinds, deleted ones included.`,
  duplicateName: 'You already have one with this name.',
  duplicateRecord: 'This is already saved.',
  futureTime: FUTURE_TIME_MESSAGE,
  negativeTotal:
    'This would take the job total below 0. Lower the deduction on the Pay tab.',
  periodOutOfOrder: DATE_ORDER_MESSAGE,
  periodOverlap: 'These dates overlap another statement.',
  recordFull: 'This job is full. Shorten or delete a note to make room.',
  recordNotFound: 'This was already deleted.',
  shiftOverlap: 'These times overlap another shift.',
  statementFull: 'This statement is full. Split it into two shorter periods.',
  statusChanged: "This job's status has already changed.",
  timeOutOfOrder: "This can't be earlier than the time before it.",
  tooManyDevices: `A job holds up to ${LIMITS.jobDeviceCount} devices.`,
};

const describeSaveError = (error, action) => {
  if (!(error instanceof ValidationError)) {
    return SAVE_FAILED_MESSAGE;
  }
  const isStatementFull =
    error.code === 'recordFull' && action.type.startsWith('payStatements/');
  return VALIDATION_MESSAGES[isStatementFull ? 'statementFull' : error.code];
};

export default describeSaveError;
