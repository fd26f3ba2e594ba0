/** The expression line, with no sizes. The app draws these boxes, and "=" works out the text written from them. */
import type { TextRole } from '@algebra-photo-solver/notation';
import type { Answer } from './answer';

/** The cursor's stops on each side of a box. They are the same for what was not typed, such as an empty place. */
export interface Stops {
  readonly before: number;
  readonly after: number;
}

export interface Mark extends Stops {
  /** A bracket that is still to be closed is `faint`. */
  readonly look: 'plain' | 'faint' | 'fault';
}

export interface Bracket extends Mark {
  readonly sign: string;
}

export interface FractionBox extends Stops {
  readonly kind: 'fraction';
  readonly numerator: EntryRow;
  readonly denominator: EntryRow;
  /** The first stop of the denominator. */
  readonly below: number;
}

export type EntryBox =
  | (Mark & { readonly kind: 'symbol'; readonly text: string; readonly role: TextRole })
  | (Mark & { readonly kind: 'answer'; readonly answer: Answer })
  | (Mark & { readonly kind: 'hole'; readonly lacks: string; readonly hasCursor: boolean })
  | { readonly kind: 'cursor' }
  | FractionBox
  | { readonly kind: 'mixed'; readonly whole: EntryRow; readonly fraction: FractionBox }
  | { readonly kind: 'raised'; readonly content: EntryRow }
  | { readonly kind: 'scale'; readonly sign: Mark; readonly content: EntryRow }
  | (Stops & { readonly kind: 'radical'; readonly index: EntryRow; readonly radicand: EntryRow })
  | {
      readonly kind: 'brackets';
      /** Of the function that they belong to, if any. */
      readonly name: string;
      /** Of a logarithm. */
      readonly base: EntryRow;
      readonly open: Bracket;
      readonly content: EntryRow;
      readonly close: Bracket;
    };

export type EntryRow = readonly EntryBox[];
export type EntryBoxOf<Kind extends EntryBox['kind']> = Extract<EntryBox, { kind: Kind }>;
