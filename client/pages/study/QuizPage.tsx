import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Topic } from '../../assets/study/schema';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { createQuizSession, missedIn, type QuizSession } from '../../stores/quizSession';
import { Finish } from './Finish';
import { QuizQuestion } from './QuizQuestion';
import { TopicGate } from './TopicGate';

export function QuizPage({ route }: StackPageProps<'Quiz'>): ReactElement {
  return <TopicGate id={route.params.id}>{(topic) => <Quiz key={topic.id} topic={topic} />}</TopicGate>;
}

function Quiz({ topic }: { topic: Topic }): ReactElement {
  const [store] = useState(() => createQuizSession(topic));
  const session = useStore(store);
  const { questions, answers, position } = session;
  const question = questions[position];
  if (!question) return <Score title={topic.title} session={session} />;

  const chosen = answers[position] ?? null;
  const nextLabel = position === questions.length - 1 ? 'See score' : 'Next';
  return (
    <Page
      title={topic.title}
      scroll={false}
      footer={<PillButton label={nextLabel} disabled={chosen === null} onPress={session.next} />}
    >
      <QuizQuestion
        key={question.id}
        question={question}
        number={position + 1}
        total={questions.length}
        chosen={chosen}
        onChoose={session.answer}
      />
    </Page>
  );
}

function Score({ title, session }: { title: string; session: QuizSession }): ReactElement {
  const navigation = useNavigation();
  const total = session.questions.length;
  const missed = missedIn(session).length;
  const allRight = session.isRetry ? 'You fixed every one.' : 'Every answer right.';
  return (
    <Page title={title}>
      <Finish
        count={`${total - missed}/${total}`}
        message={missed === 0 ? allRight : `${missed} to practice.`}
      />
      {missed > 0 && <PillButton label="Retry wrong ones" onPress={session.retryWrong} />}
      <PillButton label="Start over" tone="outline" onPress={session.restart} />
      <PillButton label="Done" tone={missed > 0 ? 'link' : 'primary'} onPress={() => navigation.goBack()} />
    </Page>
  );
}
