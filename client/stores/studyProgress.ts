import { z } from 'zod';
import { create } from 'zustand';
import type { Card, Topic } from '../assets/study/schema';
import { showToast } from '../components/Toast';
import { storedCollection } from './persistence';

const attemptSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  /** The option chosen for each question, in the topic's own order rather than the shuffled one. */
  answers: z.array(z.int()),
  score: z.int().nonnegative(),
  finishedAt: z.iso.datetime(),
});
export type QuizAttempt = z.infer<typeof attemptSchema>;

const cardProgressSchema = z.object({
  id: z.string(),
  deckId: z.string(),
  cardId: z.string(),
  /** How many times running it was known. "Again" sets it back to 0. */
  knownCount: z.int().nonnegative(),
  lastSeen: z.iso.datetime(),
});
export type CardProgress = z.infer<typeof cardProgressSchema>;

const storedAttempts = storedCollection({ key: 'quizAttempt', version: 1, schema: attemptSchema });
const storedCards = storedCollection({ key: 'cardProgress', version: 1, schema: cardProgressSchema });

export interface StudyProgress {
  attempts: readonly QuizAttempt[];
  cards: readonly CardProgress[];
}

interface StudyProgressStore extends StudyProgress {
  loaded: boolean;
  load(): Promise<void>;
  saveAttempt(attempt: QuizAttempt): Promise<void>;
  markCard(deckId: string, cardId: string, known: boolean): Promise<void>;
  clear(): Promise<void>;
}

function sayNotSaved(): void {
  showToast("Couldn't save your progress. Free up some space on this device.");
}

export const useStudyProgress = create<StudyProgressStore>((set, get) => ({
  attempts: [],
  cards: [],
  loaded: false,
  async load() {
    if (get().loaded) return;
    const [attempts, cards] = await Promise.all([storedAttempts.readAll(), storedCards.readAll()]);
    if (!get().loaded) set({ attempts, cards, loaded: true });
  },
  async saveAttempt(attempt) {
    await get().load();
    set({ attempts: [...get().attempts, attempt] });
    await storedAttempts.write(attempt).catch(sayNotSaved);
  },
  async markCard(deckId, cardId, known) {
    await get().load();
    const id = `${deckId}.${cardId}`;
    const knownBefore = get().cards.find((card) => card.id === id)?.knownCount ?? 0;
    const marked = {
      id,
      deckId,
      cardId,
      knownCount: known ? knownBefore + 1 : 0,
      lastSeen: new Date().toISOString(),
    };
    set({ cards: [...get().cards.filter((card) => card.id !== id), marked] });
    await storedCards.write(marked).catch(sayNotSaved);
  },
  async clear() {
    set({ attempts: [], cards: [], loaded: true });
    await Promise.all([storedAttempts.clear(), storedCards.clear()]);
  },
}));

export function cardsToLearn({ id, cards }: Topic, progress: StudyProgress): Card[] {
  const known = progress.cards.filter(({ deckId, knownCount }) => deckId === id && knownCount > 0);
  return cards.filter((card) => !known.some(({ cardId }) => cardId === card.id));
}
