import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactNode } from 'react';
import {
  createArticleSearch,
  type Article,
  type ArticleFilter,
  type ArticleSearch,
} from '../../core/library';
import { groupBy } from '../../core/lists';
import {
  AfterPaint,
  Banner,
  Button,
  Card,
  Column,
  Divider,
  EmptyNotice,
  LinkRow,
  Loaded,
  Page,
  Row,
  Text,
} from '../../design';
import { useWording } from '../../i18n';
import { useBackUnlessTab } from '../../runtime';
import { FacetFilter } from './FacetFilter';
import { routeIcon } from './routeIcon';
import { SearchBox } from './SearchBox';
import { useArticles } from './useArticles';

function Shelf({ name, articles }: { name: string; articles: Article[] }): ReactNode {
  const { t } = useWording();
  return (
    <Column>
      <Row spread wrap>
        <Text role="heading" size="heading">
          {name}
        </Text>
        <Text size="caption" color="muted">
          {t('library.count', { count: articles.length })}
        </Text>
      </Row>
      <Card>
        {articles.map(({ id, route, title, summary }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <LinkRow
              icon={routeIcon(route)}
              title={title}
              subtitle={summary}
              onPress={() => router.navigate({ pathname: '/article/[id]', params: { id } })}
            />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

function Shelves({ search }: { search: ArticleSearch }): ReactNode {
  const { t } = useWording();
  const [filter, setFilter] = useState<ArticleFilter>({});
  const shelves = [...groupBy(search(filter), ({ names }) => names.group)];
  return (
    <>
      <Column>
        <SearchBox query={filter.query ?? ''} onChange={(query) => setFilter({ ...filter, query })} />
        <Row wrap>
          <FacetFilter facet="group" filter={filter} search={search} onChange={setFilter} />
          <FacetFilter facet="hormone" filter={filter} search={search} onChange={setFilter} />
          <FacetFilter facet="route" filter={filter} search={search} onChange={setFilter} />
        </Row>
      </Column>
      {shelves.map(([name, articles], index) => (
        <AfterPaint key={name} when={index > 0}>
          <Shelf name={name} articles={articles} />
        </AfterPaint>
      ))}
      {shelves.length === 0 && (
        <EmptyNotice icon={SearchX} title={t('library.noMatch')} body={t('library.noMatchBody')}>
          <Button label={t('library.showAll')} onPress={() => setFilter({})} />
        </EmptyNotice>
      )}
    </>
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page title={t('more.library')} onBack={useBackUnlessTab('library')}>
      <Loaded query={useArticles()}>
        {(articles) => <Shelves search={createArticleSearch(articles)} />}
      </Loaded>
      <Banner body={t('disclaimer.short')} />
    </Page>
  );
}
