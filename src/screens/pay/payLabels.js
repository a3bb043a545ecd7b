import {formatRange} from '~domain/dateFormat';
import {formatWorkOrder} from '~domain/job';
import {toTimestampRange} from '~domain/period';
import {joinDetails} from '~domain/text';

export const formatStatementDates = statement =>
  formatRange(toTimestampRange(statement));

/** The office knows a job by its work order, so that leads. */
export const formatStatementJob = job =>
  joinDetails(formatWorkOrder(job), job.customerName || job.address);
