import { useEffect, type ReactElement } from 'react';
import { TOPICS } from '../../assets/study/topics';
import { ActionRow } from '../../components/ActionRow';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import type { TabPageProps } from '../../navigation/routes';
import { usePlan } from '../../stores/account';
import { useStudyProgress } from '../../stores/studyProgress';
import { SECTIONS } from './sections';

export function StudyPage({ navigation }: TabPageProps<'Study'>): ReactElement {
  const { isPremium } = usePlan();
  const progress = useStudyProgress();
  useEffect(() => void useStudyProgress.getState().load(), []);

  return (
    <Page title="Study">
      {SECTIONS.map(({ title, noun, icon, route, describe }) => (
        <Section key={route} title={title} icon={icon}>
          {TOPICS.map((topic) => {
            const locked = !topic.free && !isPremium;
            const detail = describe(topic, progress);
            return (
              <ActionRow
                key={topic.id}
                title={topic.title}
                detail={detail}
                label={`${topic.title} ${noun}, ${detail}${locked ? ', locked' : ''}`}
                icon={locked ? 'lock-outline' : 'chevron-right'}
                tone={locked ? 'plain' : 'blue'}
                onPress={() =>
                  locked ? navigation.navigate('Paywall') : navigation.navigate(route, { id: topic.id })
                }
              />
            );
          })}
        </Section>
      ))}
    </Page>
  );
}
