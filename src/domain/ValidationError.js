/**
 * A change that violates a domain rule. `code` identifies the rule, and `field`
 * names the form field that caused the violation, if there is one.
 */
export default class ValidationError extends Error {
  constructor(code, field) {
    super(`Validation failed with code ${code}`);
    this.name = 'ValidationError';
    this.code = code;
    this.field = field;
  }
}
