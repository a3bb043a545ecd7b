import fc from 'fast-check';
import {createNote} from '~domain/job';
import {buildJob, MODEM} from '../../../test/factories';
import {buildState} from '../../../test/storageHelpers';
import {selectHistory} from './historySelectors';

const NO_FILTER = {query: '', status: null, range: null};

const job = buildJob({
  customerName: 'Ángel Muñoz',
  address: "418 O'Brien Court",
  customerPhone: '3125550142',
  workOrderNumber: '884213',
  notes: [createNote('Ask for Łukasz at the gate')],
  devices: [{...MODEM, serial: 'A4:56:CC:19:7E:02'}],
});

const searchJobs = query =>
  selectHistory(
    buildState({jobs: [job, buildJob()]}),
    {...NO_FILTER, query},
    10,
  ).jobs;

test.each([
  'angel',
  'ángel',
  'MUNOZ',
  'munoz angel',
  'a456cc19',
  'A4-56-CC',
  'obrien gate',
  '(312) 555-0142',
  '1-312-555-0142',
  'WO 884213',
  'lukasz',
])('finds the job by %p', query => {
  expect(searchJobs(query)).toEqual([job]);
});

test('needs every word to match the same job', () => {
  expect(searchJobs('angel whitfield')).toEqual([]);
});

test('returns the newest jobs whatever pages they are on', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(), {maxLength: 200, size: 'max'}),
      fc.integer({min: 1, max: 120}),
      (timestamps, count) => {
        const state = buildState({
          jobs: timestamps.map(scheduledAt => buildJob({scheduledAt})),
        });
        const expected = timestamps
          .toSorted((first, second) => second - first)
          .slice(0, count);

        expect(
          selectHistory(state, NO_FILTER, count).jobs.map(
            ({scheduledAt}) => scheduledAt,
          ),
        ).toEqual(expected);
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
