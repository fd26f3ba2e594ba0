import type { Key } from '@algebra-photo-solver/calculator';
import { useEffect } from 'react';
import { copyResult, moveCursor, pasteText, pressCharacter, pressKey } from './actions';

const COMMANDS: Readonly<Partial<Record<string, Key>>> = {
  Enter: '=',
  Backspace: 'backspace',
  Escape: 'clear',
  Delete: 'clear',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

/** False if the key is the browser's to handle. */
function handleKey({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  // AltGr, which many layouts need for ^, comes as Ctrl with Alt.
  if (metaKey || ctrlKey !== altKey) {
    const copies = key === 'c' && !altKey && !window.getSelection()?.toString();
    if (copies) void copyResult();
    return copies;
  }
  const command = COMMANDS[key];
  if (command) pressKey(command);
  else if (key === 'Home' || key === 'End') moveCursor(key === 'Home' ? 0 : Infinity);
  else return key.length === 1 && pressCharacter(key);
  return true;
}

export function HardwareKeyboard(): null {
  useEffect(() => {
    // Enter and Space work a button that was reached by Tab, but not one that was last clicked.
    let isTabbing = false;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Tab') isTabbing = true;
      if (isTabbing && (event.key === 'Enter' || event.key === ' ')) return;
      if (!handleKey(event)) return;
      if (!isTabbing && document.activeElement instanceof HTMLElement) document.activeElement.blur();
      isTabbing = false;
      event.preventDefault();
      event.stopPropagation();
    };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('pointerdown', () => (isTabbing = false), options);
    window.addEventListener(
      'paste',
      (event) => pasteText(event.clipboardData?.getData('text') ?? ''),
      options,
    );
    return () => listening.abort();
  }, []);
  return null;
}
