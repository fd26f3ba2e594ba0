import type { KeyboardEvent } from 'react';

/**
 * Props for a tab or a radio button, which in a browser lack the space bar and the arrows of the real ones.
 * An arrow goes round to the next; for a radio button it also chooses.
 */
export function choiceKeys(choose: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const step = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 }[event.key];
      if (event.altKey || event.metaKey || (!step && event.key !== ' ')) return;
      event.preventDefault();
      if (!step) return choose();
      const group = [...event.currentTarget.parentElement!.children] as HTMLElement[];
      const next = group[(group.indexOf(event.currentTarget) + step + group.length) % group.length]!;
      next.focus();
      if (next.role === 'radio') next.click();
    },
  };
}
