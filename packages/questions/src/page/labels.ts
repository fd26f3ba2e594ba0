const NAME = String.raw`\d{1,3}[a-h]?|[a-h]|i{1,3}|i?v|vi{1,3}|ix`;

/** "4.", "4)", "4a)", "b)", "#4". A bare "4." needs a space or a letter after it, unlike 4.5 and 4.(x - 1). */
const PLAIN =
  String.raw`(?:question|problem|exercise|example|ex\.?|no\.|#) ?#?\d{1,3}[a-h]?(?:[.:)] ?| )` +
  String.raw`|\d{1,3}[a-h]?(?:\.(?=[a-z])|: (?=\D))|(?:${NAME})(?:\.?\) ?|\. )|[ⓐ-ⓗ①-⑳•] ?`;
/** "(a) (x + 3)(x - 2)" and "(4) 2x = 6", but not the difference "(4) - 3". */
const BRACKETED = String.raw`\((?:${NAME})\) (?![-−+×*/÷=^] )`;
const LABEL = new RegExp(String.raw`^(?:${PLAIN}|${BRACKETED})(?=\S)`, 'i');

/** The label that a line starts with, or ''. */
export function labelOn(line: string): string {
  return LABEL.exec(line)?.[0] ?? '';
}

export function withoutLabel(line: string): string {
  const label = labelOn(line);
  return label === '' ? line : withoutLabel(line.slice(label.length));
}

/** Also where the label stands after the instruction: "Simplify: (iii) (√5 + √2)²". */
export function withoutLabels(text: string): string {
  const [, instruction = '', rest = ''] =
    /^([^\d=()]*[a-z]{2}(?:[.:] ?\n?|\n))([^]*)$/i.exec(withoutLabel(text)) ?? [];
  return instruction === '' ? withoutLabel(text) : instruction + withoutLabel(rest);
}

/** "(4) (x + 1)" with the 4 as a label, and as a factor. Empty for any other text. */
export function labelReadings(text: string): string[] {
  const [, factor, rest = ''] = /^\((\d+)\) (\([^\n]*)$/.exec(text) ?? [];
  return factor === undefined || /^\([^()]*,/.test(rest) ? [] : [rest, `${factor} × ${rest}`];
}
