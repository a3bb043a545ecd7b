import {
  getSurveyValues,
  renderTemplate,
  validateTemplate,
} from './messageTemplate';
import {DEFAULT_SETTINGS} from './settings';

const renderSurvey = customerName =>
  renderTemplate(
    DEFAULT_SETTINGS.surveyTemplate,
    getSurveyValues({customerName, completedAt: Date.now()}),
  );

test.each(['Ca$$h&Go#2027', "$&$'$1", '{ssid}'])(
  'inserts the password %p unchanged',
  password => {
    expect(renderTemplate('{ssid}: {password}', {ssid: 'Home', password})).toBe(
      `Home: ${password}`,
    );
  },
);

test('leaves a placeholder that has no value', () => {
  expect(renderTemplate('{constructor}', {})).toBe('{constructor}');
});

test('greets "Tom & Ann" as "Tom and Ann"', () => {
  expect(renderSurvey('Tom & Ann')).toMatch(/^Hi Tom and Ann,/);
});

test('greets a job with no customer name', () => {
  expect(renderSurvey('')).toMatch(/^Hi there,/);
});

test('names an unknown placeholder', () => {
  expect(validateTemplate('Hi {name}', ['customer', 'date'])).toBe(
    "{name} can't be filled in. Use {customer} or {date}.",
  );
});

test('limits a template to 500 characters', () => {
  expect(validateTemplate('x'.repeat(501), [])).toBe(
    'Use 500 characters or fewer.',
  );
});

test.each(['surveyTemplate', 'wifiTemplate'])(
  'Android can prefill the default %s',
  name => {
    expect(DEFAULT_SETTINGS[name]).not.toMatch(/[&+%]/);
  },
);
