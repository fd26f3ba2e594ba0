import { CHECK_WORK_NOTE } from '@algebra-photo-solver/api';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { Backdrop } from '../../components/Backdrop';
import { ButtonRow } from '../../components/ButtonRow';
import { CroppedPhoto } from '../../components/CroppedPhoto';
import { PillButton } from '../../components/PillButton';
import { useLargeText } from '../../components/useLargeText';
import { cropByHand, editReading, openCamera, openShot } from '../../navigation/solveFlow';
import { solveText } from '../../navigation/solveText';
import { moveFocus } from '../../services/focus';
import { usePlan } from '../../stores/account';
import { useAttempt } from '../../stores/attempt';
import type { Problem } from '../../stores/draft';
import type { Job } from '../../stores/jobs';
import type { Failure } from '../../stores/sendJob';
import { tappedBox } from '../../stores/shot';
import { colors, space, type } from '../../theme';
import { fullNote } from '../../utils/solves';
import type { PageProblem } from '../../utils/worksheet';
import { Face } from './Face';
import { wordsFor } from './failureWords';
import { ReadingCard } from './ReadingCard';

interface Props {
  problem: Problem;
  job: Job;
  failure: Failure;
}

/** What the server did make out, for the student to pick or correct. */
function textsIn(failure: Failure): string[] {
  if (failure.status === 'unreadable') return failure.drafts;
  return failure.status === 'unsupported' && failure.problemText ? [failure.problemText] : [];
}

/** A box that could not be read by itself may have been read with its page. */
function withPageReading(failure: Failure, box: PageProblem | undefined): Failure {
  const isBlank = failure.status === 'unreadable' && failure.drafts.length === 0;
  return isBlank && box?.text ? { ...failure, drafts: [box.text] } : failure;
}

export function FailureView({ problem, job, failure: asReplied }: Props): ReactElement {
  const navigation = useNavigation();
  const { isPremium } = usePlan();
  const largeText = useLargeText();
  const isPhoto = 'photo' in problem;
  const box = isPhoto ? tappedBox(problem) : undefined;
  const failure = withPageReading(asReplied, box);
  const { title, text } = wordsFor(failure, isPhoto);
  const unread = failure.status === 'unreadable' ? failure : null;
  /** Whatever the student makes of it keeps the photo, its place on the page, and what it corrects. */
  const source = {
    note: fullNote({ instruction: unread?.instruction ?? '', note: problem.note }),
    corrects: problem.corrects,
    origin: problem.origin,
    imageBase64: job.imageBase64,
  };
  const readings = textsIn(failure).map((reading) => ({ ...source, text: reading }));
  const working = unread?.working;
  const unsupported = failure.status === 'unsupported';
  const offers = (unsupported && failure.offers) || [];
  const canRetry = !unsupported && !unread && failure.status !== 'too-large';
  // A typed problem is mended on the page that it came from, with all that was typed.
  const mendsBehind = unsupported && !isPhoto && !problem.origin;
  const goBack = (): void => navigation.goBack();

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const footer = (
    <>
      {!isPremium && !canRetry && <Text style={styles.assurance}>{"This didn't use a free solve."}</Text>}
      <ButtonRow>
        {box ? (
          <PillButton label="All problems" tone="white" grow onPress={openShot} />
        ) : (
          <PillButton label={isPhoto ? 'Back to crop' : 'Back'} tone="white" grow onPress={goBack} />
        )}
        {canRetry && (
          <PillButton
            label="Retry"
            tone="black"
            icon="refresh"
            grow
            onPress={() => useAttempt.getState().retry(job.id)}
          />
        )}
        {!canRetry && box && (
          <PillButton label="Crop by hand" tone="black" grow onPress={() => cropByHand(box)} />
        )}
        {!canRetry && isPhoto && !box && (
          <PillButton
            label="Retake"
            tone="black"
            icon="camera-retake-outline"
            grow
            onPress={() => openCamera(problem)}
          />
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
          onPress={() => void solveText({ ...source, text: working, note: CHECK_WORK_NOTE })}
        />
      )}
      {readings.map((reading, index) => (
        <ReadingCard
          key={index}
          text={reading.text}
          doubt={index === 0 ? unread?.doubt : undefined}
          onEdit={mendsBehind ? goBack : () => editReading(reading)}
          onSolve={unsupported ? undefined : () => void solveText(reading)}
        />
      ))}
      {offers.length > 0 && (
        <Text role="heading" aria-level={2} style={type.overline}>
          What can be done instead
        </Text>
      )}
      {offers.map(({ label, problemText, note }, index) => {
        const offered = { ...source, text: problemText, note };
        return (
          <ReadingCard
            key={index}
            text={problemText}
            action={label}
            onSolve={() => void solveText(offered)}
          />
        );
      })}
      {isPhoto && !canRetry && readings.length === 0 && (
        <PillButton
          label="Type it instead"
          tone="white"
          small
          icon="keyboard-outline"
          style={styles.aside}
          onPress={() => editReading({ ...source, text: '' })}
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
