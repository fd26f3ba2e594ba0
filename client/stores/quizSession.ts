import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { Question, Topic } from '../assets/study/schema';
import { useStudyProgress } from './studyProgress';

interface Round {
  /** Shuffled. */
  questions: readonly Question[];
  /** The option chosen for each question so far. */
  answers: readonly number[];
  /** Past the last question, the round shows its score. */
  position: number;
  /** A round of the wrong ones is practice, and is not saved as an attempt. */
  isRetry: boolean;
}

export interface QuizSession extends Round {
  answer(option: number): void;
  next(): void;
  retryWrong(): void;
  restart(): void;
}

function newRound(questions: readonly Question[], isRetry: boolean): Round {
  const shuffled = questions
    .map((question) => ({ question, rank: Math.random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ question }) => question);
  return { questions: shuffled, answers: [], position: 0, isRetry };
}

export function missedIn({ questions, answers }: Round): Question[] {
  return questions.filter((question, index) => answers[index] !== question.correctIndex);
}

function saveAttempt(topic: Topic, round: Round): Promise<void> {
  return useStudyProgress.getState().saveAttempt({
    id: randomUUID(),
    topicId: topic.id,
    answers: topic.questions.flatMap((question) => round.answers[round.questions.indexOf(question)] ?? []),
    score: round.questions.length - missedIn(round).length,
    finishedAt: new Date().toISOString(),
  });
}

/** One sitting of a topic's quiz, which lasts as long as its page. */
export function createQuizSession(topic: Topic): StoreApi<QuizSession> {
  return createStore<QuizSession>((set, get) => ({
    ...newRound(topic.questions, false),
    answer(option) {
      const { answers, position, questions, isRetry } = get();
      if (answers.length > position) return;
      set({ answers: [...answers, option] });
      // Saved with the last answer, so that leaving before the score page loses nothing.
      if (position === questions.length - 1 && !isRetry) void saveAttempt(topic, get());
    },
    next: () => set({ position: get().answers.length }),
    retryWrong: () => set(newRound(missedIn(get()), true)),
    restart: () => set(newRound(topic.questions, false)),
  }));
}
