import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { pasteText, pressCharacter, pressKey } from './actions';

/** The field always holds this, so that a backspace has something to remove. */
const RESTING_TEXT = '\u00a0';

function onChangeText(text: string): void {
  const typed = text.replace(RESTING_TEXT, '');
  if (text === '') pressKey('backspace');
  // Quick typing can bring two characters at once; more than a few came from the clipboard.
  else if (typed.length > 3) pasteText(typed);
  else [...typed].forEach(pressCharacter);
}

/** A phone reports a keyboard's keys only to a text field, so an unseen one holds the focus. */
export function HardwareKeyboard(): ReactElement {
  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      testID="hardware-keyboard"
      value={RESTING_TEXT}
      onChangeText={onChangeText}
      onSubmitEditing={() => pressKey('=')}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
