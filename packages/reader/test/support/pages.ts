import { beside, type Drawing, gap, stacked, type Typesetter } from './typeset';

const SPACE = 0.27;

/** Words that wrap at `width` ems, with the maths between `backticks` set in line. */
export function paragraph(typesetter: Typesetter, text: string, width = 24): Drawing {
  const words = (text.match(/`[^`]*`\S*|\S+/g) ?? []).map((word) => {
    const [, maths, stop = ''] = word.split('`');
    return maths ? beside(typesetter.maths(maths), typesetter.words(stop)) : typesetter.words(word);
  });
  const lines: Drawing[] = [];
  for (const word of words) {
    const last = lines.at(-1);
    if (last && last.width + word.width < width) lines.splice(-1, 1, beside(last, gap(SPACE), word));
    else lines.push(word);
  }
  return stacked(lines);
}

/** Cells in rows of `columns`, each `width` ems wide, with `spacing` ems of room under each row. */
export function grid(cells: readonly Drawing[], columns: number, width: number, spacing = 0): Drawing {
  const rows = Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    beside(
      ...cells
        .slice(row * columns, (row + 1) * columns)
        .map((cell) => ({ ...cell, width, below: cell.below + spacing })),
    ),
  );
  return stacked(rows);
}

/** A numbered question over its options, which run down two columns. */
export function multipleChoice(
  typesetter: Typesetter,
  stem: string,
  options: readonly string[],
  labels = ['(1)', '(2)', '(3)', '(4)'],
): Drawing {
  const cells = [0, 2, 1, 3].map((at) => typesetter.maths(options[at] ?? '', labels[at]));
  return beside(typesetter.words('7.  '), stacked([paragraph(typesetter, stem), grid(cells, 2, 12, 0.2)]));
}

/** A sheet with a title, a line for a name, an instruction and numbered problems. */
export function worksheet(typesetter: Typesetter, instruction: string, problems: readonly string[]): Drawing {
  const cells = problems.map((problem, at) => typesetter.maths(problem, `${at + 1})`));
  const head = ['Algebra 1 Review Worksheet', 'Name: __________    Date: 3/4', instruction];
  return stacked([
    grid(
      head.map((words) => typesetter.words(words)),
      1,
      30,
      0.6,
    ),
    grid(cells, 2, 16, 2),
  ]);
}
