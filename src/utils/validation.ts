export type ValidationResult<Values, Errors> =
  { isValid: true; values: Values } | { isValid: false; errors: Errors };
