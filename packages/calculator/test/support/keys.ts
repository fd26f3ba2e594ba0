import { layoutEntry, newSession, press, type EntryRow, type Key, type Session } from '../../src';

const SHORT_NAMES: Record<string, Key> = {
  '/': 'fraction',
  '←': 'left',
  '→': 'right',
  '⌫': 'backspace',
  C: 'clear',
};

/** "1/2+ sin 30" as keys. Spaces are only for the reader. */
export function keysOf(sequence: string): Key[] {
  const names = sequence.match(/sin|cos|tan|log|ln|mixed|angle|ⁿ√|\S/g) ?? [];
  return names.map((name) => SHORT_NAMES[name] ?? (name as Key));
}

export function pressAll(sequence: string, session = newSession('deg')): Session {
  return keysOf(sequence).reduce(press, session);
}

function sketchRow(row: EntryRow): string {
  const marked = (text: string, { look }: { look: string }) =>
    look === 'fault' ? `!${text}` : look === 'faint' ? `~${text}` : text;
  return row
    .map((box) => {
      switch (box.kind) {
        case 'cursor':
          return '|';
        case 'symbol':
          return marked(box.text.trim(), box);
        case 'hole':
          return marked(box.hasCursor ? '■' : '□', box);
        case 'answer':
          return `«${box.answer.decimal}»`;
        case 'fraction':
          return `{${sketchRow(box.numerator)}/${sketchRow(box.denominator)}}`;
        case 'raised':
          return `^{${sketchRow(box.content)}}`;
        case 'radical':
          return `√{${box.index.length > 0 ? `${sketchRow(box.index)};` : ''}${sketchRow(box.radicand)}}`;
        case 'brackets':
          return marked(box.open.sign, box.open) + sketchRow(box.content) + marked(box.close.sign, box.close);
      }
    })
    .join('');
}

/** The expression line as text: | is the cursor, □ a hole and ■ one with the cursor; ~ is faint and ! at fault. */
export function sketch(session: Session): string {
  return sketchRow(layoutEntry(session));
}
