export const UNREADABLE_MESSAGE = "Couldn't read a math problem — try a clearer photo.";
export const FAILED_MESSAGE = 'Something went wrong, try again.';
export const TIMEOUT_MESSAGE = 'Solving took too long.';
/** The note under which a student's own working is judged rather than solved. */
export const CHECK_WORK_NOTE = 'check my work';
