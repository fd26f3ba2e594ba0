import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { Prose, Readings } from '../../../components/math';
import { colors, type } from '../../../theme';
import { MARKS } from '../steps/marks';
import { LineCard, WrittenLine } from './LineCard';
import type { Feedback } from './useWorking';

const TYPING = {
  icon: 'pencil-outline',
  label: 'Your next line',
  color: colors.ink,
  fill: colors.cell,
} as const;

interface Props {
  draft: string;
  /** The ways to read the draft, where it has several. */
  readings: readonly string[];
  feedback?: Feedback;
  /** Shown while nothing is typed. */
  prompt: string | null;
  onStart: () => void;
  onPick: (reading: string) => void;
}

/** The line that is being typed, typeset. What was wrong with the last try stays in view while it is mended. */
export function NextLine({ draft, readings, feedback, prompt, onStart, onPick }: Props): ReactElement {
  const fault = feedback?.mark === 'right' ? undefined : feedback;
  return (
    <>
      {fault && (
        <LineCard testID="fault" look={MARKS[fault.mark]}>
          <WrittenLine text={fault.line} color={MARKS[fault.mark].color} />
          <Prose text={fault.remark} size={15} />
        </LineCard>
      )}
      {draft !== '' && draft !== fault?.line && (
        <LineCard look={TYPING}>
          {readings.length > 1 ? (
            <Readings readings={readings} onPick={onPick} />
          ) : (
            <WrittenLine text={draft} />
          )}
        </LineCard>
      )}
      {draft === '' && prompt && (
        <Pressable accessible={false} tabIndex={-1} onPress={onStart}>
          <LineCard look={TYPING}>
            <Text style={type.caption}>{prompt}</Text>
          </LineCard>
        </Pressable>
      )}
    </>
  );
}
