const REFERENCE = String.raw`(?:question|problem|exercise|example|worksheet|page|pg\.?|chapter|ch\.?|section|lesson|unit|grade|q|#) ?#? ?\d{1,3}(?:\.\d+)?[a-h]?`;

/** What a page prints round a problem, and where a student says it comes from. */
const FURNITURE: readonly RegExp[] = [
  /^(?:name|date|class|period|score|teacher|roll no\.?) ?(?::|_{2})[^=\n]*$/gim,
  / ?[([]?\b(?:total (?:for question \d+ is )?)?\d+ (?:marks?|pts?)[)\]]| ?[([]\d+ points?[)\]]/gi,
  new RegExp(String.raw`(?<![\w+*/^=-] ?)${REFERENCE}(?: ?[.:,)](?!\d)|(?= ?$| [a-z]{2}))`, 'gim'),
  new RegExp(String.raw`(?<=[a-z]{2} )(?!q)${REFERENCE}(?= ?$|[.:,)](?!\d)| [a-z]{2})`, 'gim'),
  /^ ?answer ?[:=]? ?[_.]*$/gim,
  /\(hint\b[^()]*\)/gi,
  / ?[✓✔]/g,
];

/** A system's equations are often numbered at the right: "(1)", then "(2)". */
function withoutEquationNumbers(text: string): string {
  const label = /(?: ?(?:\.{2,}|…+|-{2,}) ?| )[([](\d|i{1,3})[)\]](?= ?(?:;|$))/gm;
  if (text.search(label) < 0) return text;
  const labels = [...text.matchAll(label)].map(([, name]) => name).join();
  return /^(?:1,2(?:,3)?|i,ii(?:,iii)?)$/.test(labels) ? text.replace(label, '') : text;
}

export function withoutFurniture(text: string): string {
  const bare = /[a-z]{2}|[q#✓✔]/i.test(text)
    ? FURNITURE.reduce((rest, pattern) => rest.replace(pattern, ''), text)
    : text;
  return withoutEquationNumbers(bare)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}
