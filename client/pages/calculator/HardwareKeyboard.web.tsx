import type { Key } from '@algebra-photo-solver/calculator';
import { useEffect } from 'react';
import { pressToastAction } from '../../components/Toast';
import { copyResult, moveCursor, pasteText, pressCharacter, pressKey } from './actions';
import { ENTRY_ID } from './ExpressionLine';

const COMMANDS: Readonly<Partial<Record<string, Key>>> = {
  Enter: '=',
  Backspace: 'backspace',
  Escape: 'clear',
  Delete: 'clear',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

/** False if the key is the browser's to handle. */
function handleKey({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  // AltGr, which many layouts need for ^, comes as Ctrl with Alt.
  if (metaKey || ctrlKey !== altKey) {
    if (altKey) return false;
    if (key === 'z') return pressToastAction('Undo');
    const copies = key === 'c' && !window.getSelection()?.toString();
    if (copies) void copyResult();
    return copies;
  }
  const command = COMMANDS[key];
  if (command) pressKey(command);
  else if (key === 'Home' || key === 'End') moveCursor(key === 'Home' ? 0 : Infinity);
  else return key.length === 1 && pressCharacter(key);
  return true;
}

function belongsToControl({ key, target }: KeyboardEvent): boolean {
  const { role } = target as HTMLElement;
  if (role === 'tab' && key.startsWith('Arrow')) return true;
  return (role === 'tab' || role === 'button') && (key === 'Enter' || key === ' ');
}

export function HardwareKeyboard(): null {
  useEffect(() => {
    // A control keeps its own keys if the keyboard reached it, but not if it was last clicked.
    let isTabbing = document.querySelector(':focus-visible') !== null;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Tab') isTabbing = true;
      if ((isTabbing && belongsToControl(event)) || !handleKey(event)) return;
      const entry = document.getElementById(ENTRY_ID);
      if (entry !== document.activeElement) entry?.focus();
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
