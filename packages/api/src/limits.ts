/** Of the JPEG itself, before base64. */
export const MAX_IMAGE_BYTES = 1024 * 1024;
export const MAX_IMAGE_SIDE = 1600;
export const MAX_NOTE_LENGTH = 300;
export const MAX_PROBLEM_LENGTH = 2000;
export const MAX_ANSWER_LENGTH = 2000;

export const FREE_SOLVES_PER_DAY = 1;
/** For this long after a charged solve, the same request is solved again at no cost. */
export const REPEAT_WINDOW_MS = 24 * 60 * 60_000;
/** For this long after a charged solve, its reading may be corrected at no cost. */
export const CORRECTION_WINDOW_MS = 15 * 60_000;
export const FREE_CORRECTIONS = 2;
/** How many reported answers are solved again at no cost, in any `REPEAT_WINDOW_MS`. */
export const FREE_REDOS = 1;
export const MAX_WITHDRAWN_REPORTS = 200;

export const APP_TIMEOUT_MS = 45_000;
/** Shorter than the app's, so that no solve is charged after the app has given up on it. */
export const SERVER_TIMEOUT_MS = 40_000;
