import {EXTRA_OUTLET, INSTALLATION} from '../../test/factories';
import {parseRateCard} from './rateCard';
import {reviewRateCard} from './rateCardReview';

const reviewText = text =>
  reviewRateCard(parseRateCard(text), {}, [INSTALLATION, EXTRA_OUTLET]);

test.each([
  [
    'a known name keeps its kind',
    'INSTALLATION $48',
    {kind: 'jobType', status: 'changed'},
  ],
  ['a new name is a task', 'Wall fish $25', {kind: 'task', status: 'new'}],
  ['an equal price is unchanged', 'Extra outlet $10', {status: 'unchanged'}],
  ['an exact repeat is skipped', 'Bore $5\nbore $5', {status: 'skipped'}],
  [
    'a repeat with another pay is invalid',
    'Bore $5\nBore $6',
    {status: 'invalid'},
  ],
  [
    'a job type named Custom is invalid',
    'Custom,job type,5',
    {status: 'invalid'},
  ],
])('%s', (_title, text, expected) => {
  expect(reviewText(text).at(-1)).toMatchObject(expected);
});
