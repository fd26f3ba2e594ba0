import { layoutEntry, newSession, press, type EntryRow, type Key, type Session } from '../../src';

const SHORT_NAMES: Record<string, Key> = {
  '/': 'fraction',
  '←': 'left',
  '→': 'right',
  '↑': 'up',
  '↓': 'down',
  '²': 'square',
  '⌫': 'backspace',
  C: 'clear',
  tenTo: '10^',
  eTo: 'e^',
};

/** "1/2+ sin 30" as keys. Spaces are only for the reader. */
export function keysOf(sequence: string): Key[] {
  const names =
    sequence.match(/a?(?:sin|cos|tan)|logBase|log|ln|mixed|angle|abs|ans|scale|tenTo|eTo|ⁿ√|\S/g) ?? [];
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
          return marked(box.text.replace('-', '−'), box);
        case 'hole':
          return marked(box.hasCursor ? '■' : '□', box);
        case 'answer':
          return `«${box.answer.decimal}»`;
        case 'fraction':
          return `{${sketchRow(box.numerator)}/${sketchRow(box.denominator)}}`;
        case 'mixed':
          return sketchRow([...box.whole, box.fraction]);
        case 'scale':
          return `⏨{${sketchRow(box.content)}}`;
        case 'raised':
          return `^{${sketchRow(box.content)}}`;
        case 'radical':
          return `√{${box.index.length > 0 ? `${sketchRow(box.index)};` : ''}${sketchRow(box.radicand)}}`;
        case 'brackets': {
          const [open, close] = [box.open, box.close].map((side) =>
            marked(side.sign.replace('|', '‖'), side),
          );
          const base = box.base.length > 0 ? `_{${sketchRow(box.base)}}` : '';
          return box.name + base + open + sketchRow(box.content) + close;
        }
      }
    })
    .join('');
}

/** The expression line as text: | is the cursor, □ a hole and ■ one with the cursor; ⏨ is ×10ⁿ, ~ faint and ! at fault. */
export function sketch(session: Session): string {
  return sketchRow(layoutEntry(session, 'decimal'));
}

export function resultOf(session: Session) {
  return press(session, '=').outcome?.calculation.decimal;
}
