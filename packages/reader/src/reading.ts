/** What a picture was found to say. `instruction` holds words such as "Solve for x", and is empty when there are none. */
export type Reading =
  /** `problemText` is maths that notation parses, its lines joined by a new line, or the prose of a word problem. */
  | { readonly status: 'read'; readonly problemText: string; readonly instruction: string }
  /**
   * Doubtful readings, likeliest first, or the several problems in one crop.
   * `working` is those lines together where they may be a student's working.
   */
  | {
      readonly status: 'doubtful';
      readonly drafts: string[];
      readonly instruction: string;
      readonly working: string | null;
    }
  | { readonly status: 'nothing' };

export interface Circumstances {
  /** The student has said what to do, so even a number alone is a problem. */
  readonly hasNote?: boolean;
}

export interface Reader {
  /** Rejects when the bytes are no picture. */
  read(image: Uint8Array, circumstances?: Circumstances): Promise<Reading>;
}
