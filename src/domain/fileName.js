import moment from 'moment';

// The time makes each name new: saving over a longer file on Android can leave
// its trailing bytes.
export const createFileName = (subject, extension) =>
  `DropTally-${subject}-${moment().format('YYYY-MM-DD-HHmmss')}.${extension}`;
