import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { LIBRARY_WORDS } from '../../content/library';
import { LIBRARY_CATALOGUE } from '../../content/library/catalogue';
import { assembleArticles, type Article } from '../../core/library';
import { useWording } from '../../i18n';
import { useRuntime } from '../../runtime';

/** The articles in the current language, assembled once for the list and every article. */
export function useArticles(): UseQueryResult<Article[]> {
  const { language, format } = useWording();
  const { assets } = useRuntime().services;
  return useQuery({
    queryKey: ['articles', language, format.locale],
    queryFn: async () =>
      assembleArticles(
        LIBRARY_CATALOGUE,
        JSON.parse(await assets.readText(LIBRARY_WORDS[language])),
        format.locale,
      ),
  });
}
