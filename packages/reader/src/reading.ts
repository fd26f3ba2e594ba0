/** In fractions of the picture as it was sent, once its EXIF orientation is applied. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** One of several problems in a picture. */
export interface FoundProblem {
  /** Holds the problem with its number, its options and any working, and a margin to crop by. */
  readonly box: Box;
  /** Its number as printed, such as "3." or "(b)", or empty. */
  readonly label: string;
  /** Its own words, or those that head its part of the page. */
  readonly instruction: string;
  /** Null where it was not read beyond doubt. */
  readonly text: string | null;
}

/** Indices into a string, from `start` up to but not including `end`. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type Figure = 'graph' | 'table' | 'diagram';

/** What the student can pick from and edit, when there is no one problem to solve. */
interface Offer {
  readonly drafts: string[];
  readonly instruction: string;
  /** All the lines together, where they may be a student's working. */
  readonly working: string | null;
}

/** What a picture was found to say. `instruction` holds words such as "Solve for x", and is empty when there are none. */
export type Reading =
  /** `problemText` is maths that notation parses, its lines joined by a new line, or a question in words. */
  | { readonly status: 'read'; readonly problemText: string; readonly instruction: string }
  /** The drafts are readings of one problem, likeliest first. `doubt` is the least sure part of the first, if known. */
  | (Offer & { readonly status: 'doubtful'; readonly doubt: Span | null })
  /** The problems are in the page's order, and the drafts are the texts of those that were read. */
  | (Offer & { readonly status: 'several'; readonly problems: FoundProblem[] })
  /** The question cannot be answered from its words, which are the one draft. */
  | (Offer & { readonly status: 'needsFigure'; readonly figure: Figure })
  | { readonly status: 'nothing' };

export interface Circumstances {
  /** The student has said what to do, so even a number alone is a problem. */
  readonly hasNote?: boolean;
  /** Asked between stages, so that a cancelled reading stops. An AbortSignal will do. */
  readonly signal?: { throwIfAborted(): void };
}

export interface Reader {
  /** Rejects when the bytes are no picture, or with whatever `signal` throws. */
  read(image: Uint8Array, circumstances?: Circumstances): Promise<Reading>;
}
