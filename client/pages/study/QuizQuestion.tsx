import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import type { Question } from '../../assets/study/schema';
import { Prose } from '../../components/math';
import { colors, radii, space, type } from '../../theme';
import { Passage } from './Passage';
import { Progress } from './Progress';
import { letterOf, QuizOption, type Mark } from './QuizOption';
import { Spotlight } from './Spotlight';

interface Props {
  question: Question;
  number: number;
  total: number;
  chosen: number | null;
  onChoose: (option: number) => void;
}

export function QuizQuestion({ question, number, total, chosen, onChoose }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const questionHeight = useRef(0);
  const answered = chosen !== null;
  const right = chosen === question.correctIndex;

  function markOf(option: number): Mark {
    if (!answered) return 'open';
    if (option === question.correctIndex) return 'right';
    return option === chosen ? 'wrong' : 'passed';
  }

  // From its top, since under large text the end would leave the verdict out of view.
  function showFeedback(_width: number, height: number): void {
    if (answered) scroller.current?.scrollTo({ y: questionHeight.current });
    else questionHeight.current = height;
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={styles.content}
      onContentSizeChange={showFeedback}
    >
      <Progress label={`Question ${number} of ${total}`} done={number - Number(!answered)} total={total} />
      <Spotlight testID="question" style={styles.prompt}>
        <Passage text={question.prompt} />
      </Spotlight>
      {question.options.map((text, option) => (
        <QuizOption
          key={text}
          index={option}
          text={text}
          mark={markOf(option)}
          onPress={() => onChoose(option)}
        />
      ))}
      {answered && (
        <Spotlight style={[styles.feedback, { backgroundColor: right ? colors.greenFill : colors.redFill }]}>
          <Text style={[type.label, { color: right ? colors.green : colors.redText }]}>
            {right ? 'Right!' : `Not quite. The answer is ${letterOf(question.correctIndex)}.`}
          </Text>
          <Prose text={question.explanation} />
        </Spotlight>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: 0, paddingBottom: space.xs, gap: space.sm },
  prompt: { paddingVertical: space.lg },
  feedback: { marginTop: space.xs, padding: space.md, gap: space.xs, borderRadius: radii.step },
});
