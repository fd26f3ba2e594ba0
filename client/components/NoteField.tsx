import { MAX_NOTE_LENGTH } from '@algebra-photo-solver/api';
import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors, radii, sizes, space, type } from '../theme';

interface Props {
  note: string;
  onChange: (note: string) => void;
  onSubmit: () => void;
  /** On the black Crop page. */
  dark?: boolean;
}

const LABEL = 'Note (optional)';

export function NoteField({ note, onChange, onSubmit, dark }: Props): ReactElement {
  const caption = [type.caption, dark && styles.darkCaption];
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text style={caption}>{LABEL}</Text>
        <Text style={caption}>{`${note.length}/${MAX_NOTE_LENGTH}`}</Text>
      </View>
      <TextInput
        aria-label={LABEL}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        placeholder="Such as “solve for x” or “factor”"
        placeholderTextColor={dark ? colors.silver : colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, dark && styles.darkInput]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  darkCaption: { color: colors.silver },
  input: {
    ...type.body,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.step,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.white,
  },
  darkInput: { color: colors.white, backgroundColor: colors.charcoal },
});
