import {
  answerOnDisplay,
  paste,
  placeCursor,
  press,
  typeCharacter,
  type Answer,
  type Key,
} from '@algebra-photo-solver/calculator';
import * as Clipboard from 'expo-clipboard';
import { showToast } from '../../components/Toast';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';

const { change, announce } = useCalculator.getState();

/** The clipboard holds ten digits. Pasted back here, they stand for the exact value again. */
let lastCopied: { text: string; answer: Answer } | null = null;

export function pressKey(key: Key): void {
  change((session) => press(session, key));
  if (key === 'clear') announce('cleared');
}

/** False if the calculator has no use for the character. */
export function pressCharacter(character: string): boolean {
  const typed = typeCharacter(useCalculator.getState().session, character);
  if (typed) change(() => typed);
  return typed !== null;
}

export function moveCursor(place: number): void {
  change((session) => placeCursor(session, place));
}

export function toggleFormat(): void {
  const { resultFormat, update } = useSettings.getState();
  void update({ resultFormat: resultFormat === 'decimal' ? 'fraction' : 'decimal' });
}

export async function copyResult(): Promise<void> {
  const answer = answerOnDisplay(useCalculator.getState().session);
  if (!answer) return showToast('There is no result to copy yet');
  const text = answer[useSettings.getState().resultFormat];
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  if (copied) lastCopied = { text, answer };
  showToast(copied ? `Copied ${text}` : "Couldn't copy the result");
}

export function pasteText(text: string): void {
  if (text.trim() === '') return showToast('There is no text to paste');
  change((session) => paste(session, text === lastCopied?.text ? lastCopied.answer : text));
}

export async function pasteFromClipboard(): Promise<void> {
  await Clipboard.getStringAsync().then(pasteText, () => showToast('Allow access to the clipboard to paste'));
}
