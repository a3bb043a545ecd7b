import {formatDate} from './dateFormat';
import {isBlank, validateLength} from './fieldRules';
import {LIMITS} from './limits';

const PLACEHOLDER = /\{([^{}]*)\}/g;

/** Fills each {name} in one pass, so the `values` are never reinterpreted. */
export const renderTemplate = (template, values) =>
  template.replace(PLACEHOLDER, (placeholder, name) =>
    Object.hasOwn(values, name) ? values[name] : placeholder,
  );

export const validateTemplate = (template, placeholderNames) => {
  if (isBlank(template)) {
    return 'Enter a message.';
  }
  const placeholders = placeholderNames.map(name => `{${name}}`);
  const unknownPlaceholder = template
    .match(PLACEHOLDER)
    ?.find(match => !placeholders.includes(match));
  return unknownPlaceholder
    ? `${unknownPlaceholder} can't be filled in. Use ${placeholders.join(' or ')}.`
    : validateLength(template, LIMITS.templateLength);
};

export const getSurveyValues = ({customerName, completedAt}) => ({
  // Android cannot prefill a text that contains "&" or "+".
  customer: customerName.replace(/\s*[&+]\s*/g, ' and ') || 'there',
  date: formatDate(completedAt),
});
