const POINT = String.raw`\([^(),]+,[^(),]+\)`;

/** "A is the point (5, 9).", "The point A has coordinates (3, -5) and" */
const DECLARED = new RegExp(
  String.raw`(?<=^|[.,\n] ?|and )(?:[Tt]he )?(?:coordinates of (?:the )?)?(?:[Pp]oint )?([A-Z]) ` +
    String.raw`(?:is (?:the point )?(?:with coordinates |at )?|has (?:the )?coordinates |are )(${POINT})(?:\.|,| and|(?=\n))\s*`,
  'g',
);
const DECLARED_TOGETHER = new RegExp(
  String.raw`(?:[Tt]he )?(?:[Pp]oints )?\b([A-Z]) and ([A-Z]) (?:are the points|have coordinates) (${POINT}) and (${POINT})(?:,? respectively)?\.`,
);

/** Points that are declared first stand where they are next spoken of. Nothing changes unless they all do. */
export function withPointsWhereUsed(written: string): string {
  const text = written.replace(DECLARED_TOGETHER, '$1 is $3. $2 is $4.');
  if (text.search(DECLARED) < 0) return written;
  const waiting = new Map([...text.matchAll(DECLARED)].map(([, name = '', point = '']) => [name, point]));
  const placed = text
    .replace(DECLARED, '')
    .replace(
      /(?<=[a-z] )(?:the )?(?:(?:straight )?line segment |(?:straight )?line |segment |point )?\b([A-Z]{1,2})\b(?! ?[(=])/g,
      (mention, name: string) => {
        const [first, second] = [...name].map((letter) => waiting.get(letter));
        if (!first || (name.length === 2 && !second)) return mention;
        for (const letter of name) waiting.delete(letter);
        return second ? `the line joining ${first} and ${second}` : first;
      },
    );
  return waiting.size === 0 ? placed : written;
}

const LINE_NAME = /\b[Ll]ines? ([b-df-hj-wℓ])(?: and ([b-df-hj-wℓ]))?(?=[.,?:]| [a-z]{2}|$)/g;

/** "Line k" and "L1" get the capital names that cannot be taken for algebra. */
export function withLinesInCapitals(text: string): string {
  if (!/\blines?\b/i.test(text)) return text;
  return text
    .replace(LINE_NAME, (mention) =>
      mention.replace(/ \S(?= |$)/g, (name) => name.replace('ℓ', 'l').toUpperCase()),
    )
    .replace(/\b[Ll]([12])\b/g, 'L_$1');
}
