type ValidationErrorCode =
  | 'futureTime'
  | 'dailyEntryLimit'
  | 'activeInputLimit'
  | 'duplicateInputName'
  | 'reminderLimit'
  | 'fileTooLarge'
  | 'fileNotUtf8'
  | 'emptyFile'
  | 'foreignBackup'
  | 'damagedBackup'
  | 'newerBackup'
  | 'missingScreenLock';

/** A rejection that the user can act on; `code` selects the translated message. */
export class ValidationError extends Error {
  readonly code: ValidationErrorCode;

  constructor(code: ValidationErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ValidationError';
    this.code = code;
  }
}

export function getValidationErrorCode(error: unknown): ValidationErrorCode | null {
  return error instanceof ValidationError ? error.code : null;
}
