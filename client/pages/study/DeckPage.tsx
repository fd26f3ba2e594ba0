import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { Card, Topic } from '../../assets/study/schema';
import { ButtonRow } from '../../components/ButtonRow';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { cardsToLearn, useStudyProgress } from '../../stores/studyProgress';
import { Finish } from './Finish';
import { Flashcard } from './Flashcard';
import { Progress } from './Progress';
import { TopicGate } from './TopicGate';

export function DeckPage({ route }: StackPageProps<'Deck'>): ReactElement | null {
  const loaded = useStudyProgress((progress) => progress.loaded);
  useEffect(() => void useStudyProgress.getState().load(), []);
  if (!loaded) return null;
  return <TopicGate id={route.params.id}>{(topic) => <Deck key={topic.id} topic={topic} />}</TopicGate>;
}

interface Sitting {
  /** The cards not yet known, the one on show first. */
  left: readonly Card[];
  side: 'front' | 'back';
  /** Whether its back has been seen, which a card needs before it is marked. */
  turned: boolean;
}

const deal = (left: readonly Card[]): Sitting => ({ left, side: 'front', turned: false });

/** It goes on from where the student left it. */
function Deck({ topic }: { topic: Topic }): ReactElement {
  const navigation = useNavigation();
  const [{ left, side, turned }, setSitting] = useState(() =>
    deal(cardsToLearn(topic, useStudyProgress.getState())),
  );
  const [shown, ...rest] = left;
  const total = topic.cards.length;

  if (!shown) {
    return (
      <Page title={topic.title}>
        <Finish count={`${total}/${total}`} message="You knew every card." />
        <PillButton label="Start over" tone="outline" onPress={() => setSitting(deal(topic.cards))} />
        <PillButton label="Done" onPress={() => navigation.goBack()} />
      </Page>
    );
  }

  const mark = (known: boolean): void => {
    void useStudyProgress.getState().markCard(topic.id, shown.id, known);
    setSitting(deal(known ? rest : [...rest, shown]));
  };
  const footer = (
    <ButtonRow>
      <PillButton label="Again" tone="outline" disabled={!turned} grow onPress={() => mark(false)} />
      <PillButton label="Knew it" disabled={!turned} grow onPress={() => mark(true)} />
    </ButtonRow>
  );
  const known = total - left.length;
  return (
    <Page key={shown.id} title={topic.title} footer={footer}>
      <Progress label={`${known} of ${total} known`} done={known} total={total} />
      <Flashcard
        card={shown}
        side={side}
        onFlip={() => setSitting({ left, side: side === 'front' ? 'back' : 'front', turned: true })}
      />
    </Page>
  );
}
