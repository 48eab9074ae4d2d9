import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState, LoadFailure, Screen, Spinner } from '../../components';
import { useAnnouncement } from '../../hooks';
import { SearchHeader } from './SearchHeader';
import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './use-search-results';

function NoResults(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('search.noResultsTitle'));
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResultsTitle')}
      body={t('search.noResultsBody')}
    />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, results, hasFailed, startSearch, loadNextPage } = useSearchResults();

  function renderPlaceholder(): ReactElement {
    if (hasFailed) return <LoadFailure onRetry={() => startSearch(query)} />;
    // The first request waits for the index to catch up.
    if (!results && query.trim() !== '') return <Spinner />;
    if (results && results.query.trim() !== '') return <NoResults />;
    return <EmptyState icon={Search} title={t('search.introTitle')} body={t('search.introBody')} />;
  }

  return (
    <Screen>
      <SearchHeader query={query} onChange={startSearch} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {results && results.messages.length > 0 && !hasFailed ? (
          <FlashList
            key={results.query}
            data={results.messages}
            keyExtractor={(message) => message.id}
            renderItem={({ item }) => <SearchResultRow message={item} query={results.query} />}
            onEndReached={loadNextPage}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.placeholder}
          >
            {renderPlaceholder()}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
});
