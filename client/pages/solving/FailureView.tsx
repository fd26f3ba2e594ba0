import { CHECK_WORK_NOTE, UNREADABLE_MESSAGE } from '@algebra-photo-solver/api';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { Backdrop } from '../../components/Backdrop';
import { ButtonRow } from '../../components/ButtonRow';
import { CroppedPhoto } from '../../components/CroppedPhoto';
import { PillButton } from '../../components/PillButton';
import { useLargeText } from '../../components/useLargeText';
import { editReading, retake, solveProblem } from '../../navigation/solveFlow';
import { moveFocus } from '../../services/focus';
import { usePlan } from '../../stores/account';
import { useAttempt, type Job } from '../../stores/attempt';
import type { TypedProblem } from '../../stores/draft';
import type { Failure } from '../../stores/sendJob';
import { colors, space, type } from '../../theme';
import { fullNote } from '../../utils/solves';
import { Face } from './Face';
import { ReadingCard } from './ReadingCard';

const ADVICE = {
  offline: 'Nothing was sent. Connect to the internet, then retry.',
  unreachable: 'Check your connection, then retry.',
  timeout: 'Your problem is still here.',
  error: 'Your problem is still here.',
  'too-large': 'Crop it closer to the problem.',
} as const;

function wordsFor(failure: Failure, isPhoto: boolean): { title: string; text: string } {
  if (failure.status === 'unsupported') return { title: "Can't solve this one.", text: failure.message };
  if (failure.status !== 'unreadable') return { title: failure.message, text: ADVICE[failure.status] };
  const { drafts, working } = failure;
  if (drafts.length === 0) {
    return isPhoto
      ? {
          title: UNREADABLE_MESSAGE,
          text: 'Hold the phone flat, in good light, with one problem in the frame.',
        }
      : { title: "Couldn't find a math problem in that.", text: 'Check what you typed.' };
  }
  const choose = working
    ? 'Check these lines as your own working, or solve just one.'
    : 'Solve one, or edit it first.';
  if (!isPhoto) return { title: 'That looks like more than one problem.', text: choose };
  if (working) return { title: 'Is this your working?', text: choose };
  return {
    title: UNREADABLE_MESSAGE,
    text: `Or is it ${drafts.length > 1 ? 'one of these' : 'this'}? ${choose}`,
  };
}

/** What the server did make out, for the student to pick or correct. */
function readingsIn(failure: Failure, { problem, imageBase64 }: Job): TypedProblem[] {
  const corrects = 'text' in problem ? problem.corrects : undefined;
  const instruction = failure.status === 'unreadable' ? failure.instruction : '';
  const note = fullNote({ instruction, note: problem.note });
  const texts =
    failure.status === 'unreadable'
      ? failure.drafts
      : failure.status === 'unsupported'
        ? [failure.problemText]
        : [];
  return texts.flatMap((text) => (text ? { text, note, corrects, imageBase64 } : []));
}

export function FailureView({ job, failure }: { job: Job; failure: Failure }): ReactElement {
  const navigation = useNavigation();
  const { isPremium } = usePlan();
  const largeText = useLargeText();
  const isPhoto = 'crop' in job.problem;
  const { title, text } = wordsFor(failure, isPhoto);
  const readings = readingsIn(failure, job);
  const working = failure.status === 'unreadable' ? failure.working : null;
  const unsupported = failure.status === 'unsupported';
  const canRetry = !unsupported && failure.status !== 'unreadable' && failure.status !== 'too-large';
  // A typed problem is mended on the page that it came from, with all that was typed.
  const mendsBehind =
    unsupported && navigation.getState()?.routes.some(({ name }) => name === 'Crop') === false;
  const goBack = (): void => navigation.goBack();

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const footer = (
    <>
      {!isPremium && !canRetry && <Text style={styles.assurance}>{"This didn't use a free solve."}</Text>}
      <ButtonRow>
        <PillButton label={isPhoto ? 'Back to crop' : 'Back'} tone="white" grow onPress={goBack} />
        {canRetry && (
          <PillButton label="Retry" tone="black" icon="refresh" grow onPress={useAttempt.getState().retry} />
        )}
        {!canRetry && isPhoto && (
          <PillButton label="Retake" tone="black" icon="camera-retake-outline" grow onPress={retake} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Backdrop footer={footer}>
      <View ref={moveFocus} tabIndex={-1} role="alert" style={styles.words}>
        {readings.length > 0 && job.imageBase64 ? (
          <CroppedPhoto uri={`data:image/jpeg;base64,${job.imageBase64}`} maxHeight={110} />
        ) : (
          !largeText && <Face mood={canRetry ? 'sorry' : 'puzzled'} />
        )}
        <Text
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.5}
          style={[readings.length > 0 ? type.heading : type.title, styles.centred]}
        >
          {title}
        </Text>
        <Text maxFontSizeMultiplier={1.5} style={[type.body, styles.centred]}>
          {text}
        </Text>
      </View>
      {working && (
        <PillButton
          label="Check my work"
          tone="black"
          icon="check-all"
          onPress={() => void solveProblem({ ...readings[0], text: working, note: CHECK_WORK_NOTE })}
        />
      )}
      {readings.map((reading, index) => (
        <ReadingCard
          key={index}
          text={reading.text}
          onEdit={mendsBehind ? goBack : () => editReading(reading)}
          onSolve={unsupported ? undefined : () => void solveProblem(reading)}
        />
      ))}
      {isPhoto && !canRetry && readings.length === 0 && (
        <PillButton
          label="Type it instead"
          tone="white"
          small
          icon="keyboard-outline"
          style={styles.aside}
          onPress={() => editReading({ text: '', note: job.problem.note, imageBase64: job.imageBase64 })}
        />
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'center', gap: space.md },
  centred: { textAlign: 'center' },
  assurance: { ...type.caption, textAlign: 'center', color: colors.ink },
  aside: { alignSelf: 'center' },
});
