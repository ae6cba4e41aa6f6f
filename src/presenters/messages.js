export const SAVE_ERROR_MESSAGE = 'Could not save, try again';

export const EMPTY_PERIOD_MESSAGE = 'No records in this period.';

export const FUTURE_DATE_MESSAGE = 'Dates can be at most one year ahead.';

export const NO_PASSCODE_MESSAGE = 'App lock works only when this phone has a passcode.';

export const AUTHENTICATION_ERROR_MESSAGE = 'Could not check that it is you, try again';
