import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, sizes, space } from '../../../theme';
import type { MathInputControl } from './useMathInput';

interface Props extends TextInputProps {
  readonly input: MathInputControl;
  readonly 'aria-label': string;
}

/** A text field that the phone does not correct or capitalise. */
export function MathInput({ input, style, ...rest }: Props): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      {...rest}
      {...input.field}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.target,
    padding: space.md,
    fontSize: 18,
    color: colors.ink,
    textAlignVertical: 'top',
    borderRadius: radii.step,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.white,
  },
});
