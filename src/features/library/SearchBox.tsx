import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, TARGET, TextBox, useColors } from '../../design';
import { useWording } from '../../i18n';

const MAX_QUERY_LENGTH = 100;

export function SearchBox({ query, onChange }: { query: string; onChange(query: string): void }): ReactNode {
  const { t } = useWording();
  const colors = useColors();
  return (
    <TextBox
      label={t('library.search')}
      placeholder={t('library.search')}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
    >
      {query ? (
        <IconButton kind="plain" icon={X} label={t('library.clearSearch')} onPress={() => onChange('')} />
      ) : (
        <Column aria-hidden align="center" style={styles.icon}>
          <Search size={20} color={colors.muted} />
        </Column>
      )}
    </TextBox>
  );
}

const styles = StyleSheet.create({ icon: { width: TARGET } });
