import type { Topic } from '../../assets/study/schema';
import type { IconName } from '../../components/Icon';
import { cardsToLearn, type StudyProgress } from '../../stores/studyProgress';

interface Section {
  title: string;
  /** What one item of the section is called. */
  noun: string;
  icon: IconName;
  route: 'Quiz' | 'Deck' | 'CheatSheet';
  /** The line under a topic's title. */
  describe: (topic: Topic, progress: StudyProgress) => string;
}

function describeQuiz({ id, questions }: Topic, { attempts }: StudyProgress): string {
  const scores = attempts.filter(({ topicId }) => topicId === id).map(({ score }) => score);
  if (scores.length === 0) return `${questions.length} questions`;
  return `Best ${Math.max(...scores)}/${questions.length} · ${scores.length} ${scores.length === 1 ? 'attempt' : 'attempts'}`;
}

function describeDeck(topic: Topic, progress: StudyProgress): string {
  const total = topic.cards.length;
  if (!progress.cards.some(({ deckId }) => deckId === topic.id)) return `${total} cards`;
  return `${total - cardsToLearn(topic, progress).length} of ${total} known`;
}

function describeSheet({ sections }: Topic): string {
  return `Rules and ${sections.flatMap(({ examples }) => examples).length} examples`;
}

export const SECTIONS: readonly Section[] = [
  {
    title: 'Quizzes',
    noun: 'quiz',
    icon: 'checkbox-marked-circle-outline',
    route: 'Quiz',
    describe: describeQuiz,
  },
  { title: 'Flashcards', noun: 'flashcards', icon: 'cards-outline', route: 'Deck', describe: describeDeck },
  {
    title: 'Cheat sheets',
    noun: 'cheat sheet',
    icon: 'text-box-outline',
    route: 'CheatSheet',
    describe: describeSheet,
  },
];
