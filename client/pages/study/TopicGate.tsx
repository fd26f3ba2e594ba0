import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Topic } from '../../assets/study/schema';
import { TOPICS } from '../../assets/study/topics';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { usePlan } from '../../stores/account';

interface Props {
  id: string;
  children: (topic: Topic) => ReactElement;
}

/** A topic can be reached by its address as well as from Study, so its lock is checked here too. */
export function TopicGate({ id, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { isPremium } = usePlan();
  const topic = TOPICS.find((candidate) => candidate.id === id);
  // Once open it stays open, so that a quiz under way outlasts Premium.
  const [openedId, setOpenedId] = useState<string | null>(null);
  if (isPremium && openedId !== id) setOpenedId(id);

  if (topic && (topic.free || openedId === id)) return children(topic);
  return (
    <Page title={topic?.title ?? 'Study'} scroll={false}>
      {topic ? (
        <EmptyState icon="lock-outline" message="This topic is part of Premium.">
          <PillButton label="See Premium" onPress={() => navigation.navigate('Paywall')} />
        </EmptyState>
      ) : (
        <EmptyState icon="book-search-outline" message="There is no such topic.">
          <PillButton
            label="See all topics"
            onPress={() => navigation.navigate('Tabs', { screen: 'Study' }, { pop: true })}
          />
        </EmptyState>
      )}
    </Page>
  );
}
