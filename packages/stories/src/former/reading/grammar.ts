export type Said = Readonly<Partial<Record<string, string>>>;

/**
 * Reads a whole text by a regular expression whose groups are all named, which older versions of Hermes cannot do
 * themselves. It is compiled on first use, so that the app does not pay for it at launch.
 */
export function grammar(source: string): (text: string) => Said | null {
  const GROUP = /\(\?<(\w+)>/g;
  let pattern: RegExp | undefined;
  return (text) => {
    const found = (pattern ??= new RegExp(`^(?:${source.replace(GROUP, '(')})$`)).exec(text);
    return (
      found && Object.fromEntries([...source.matchAll(GROUP)].map(([, name], at) => [name, found[at + 1]]))
    );
  };
}
