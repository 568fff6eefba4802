import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Article } from '../../core/library';
import {
  Banner,
  Button,
  Card,
  CardHeading,
  EmptyNotice,
  IconTile,
  Loaded,
  Page,
  Row,
  Text,
  space,
} from '../../design';
import { useWording } from '../../i18n';
import { goBack } from '../../runtime';
import { routeIcon } from './routeIcon';
import { SECTIONS } from './sections';
import { useArticles } from './useArticles';

function Contents({ onJump }: { onJump(section: string): void }): ReactNode {
  const { t } = useWording();
  return (
    <ScrollView
      horizontal
      role="navigation"
      aria-label={t('library.contents')}
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.contents}
    >
      {SECTIONS.slice(1).map(({ name, icon }) => (
        <Button
          key={name}
          compact
          kind="tinted"
          icon={icon}
          label={t(`library.section.${name}`)}
          onPress={() => onJump(name)}
        />
      ))}
    </ScrollView>
  );
}

function ArticlePage({ article }: { article: Article }): ReactNode {
  const { t } = useWording();
  const still = useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  // The sections below the first screenful are drawn just after it.
  const sections = SECTIONS.slice(0, useDeferredValue<number>(SECTIONS.length, 2));
  const tops = useRef(new Map<string, number>());
  return (
    <Page
      title={article.title}
      subtitle={t('common.pair', { first: article.names.group, second: article.names.route })}
      onBack={goBack}
      scrollRef={scroll}
    >
      <Row gap="md">
        <IconTile icon={routeIcon(article.route)} size={56} />
        <Text size="heading" weight="semibold">
          {article.summary}
        </Text>
      </Row>
      <Contents
        onJump={(name) => scroll.current?.scrollTo({ y: tops.current.get(name), animated: !still })}
      />
      {sections.map(({ name, icon, Body }) => (
        <Card
          key={name}
          onLayout={({ nativeEvent }) => tops.current.set(name, nativeEvent.layout.y - space.sm)}
        >
          <CardHeading icon={icon} title={t(`library.section.${name}`)} />
          <Body article={article} />
        </Card>
      ))}
      <Banner body={article.disclaimer} />
    </Page>
  );
}

export function ArticleScreen(): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticles();
  const article = query.data?.find((one) => one.id === id);
  if (article) return <ArticlePage article={article} />;
  return (
    <Page title={t('more.library')} onBack={goBack}>
      <Loaded query={query}>
        {() => (
          <EmptyNotice icon={SearchX} title={t('library.noMatch')}>
            <Button label={t('library.showAll')} onPress={() => router.dismissTo('/library')} />
          </EmptyNotice>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.md },
  contents: { paddingHorizontal: space.md, gap: space.sm },
});
