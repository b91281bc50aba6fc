import { type ReactElement, useState } from 'react';

import { GlobalResults } from '@/components/global_search/global_results';
import { SearchState } from '@/components/search/search_state';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search_field';
import type { CollectionMatches } from '@/database/queries/global_search';
import { useGlobalSearch, useHasIncompleteCollections } from '@/hooks/use_global_search';
import type { ScreenProps } from '@/navigation/screen_props';
import { parseBarcode } from '@domain/barcodes';
import { MAX_SEARCH_QUERY_LENGTH } from '@domain/limits';

export function GlobalSearchScreen({
  navigation,
  route,
}: ScreenProps<'GlobalSearch'>): ReactElement {
  const scannedBarcode = route.params?.barcode;
  const [typedText, setTypedText] = useState('');
  const text = scannedBarcode ?? typedText;
  const query = useGlobalSearch(text);
  const isDownloading = useHasIncompleteCollections();
  const scanAction = {
    label: 'Scan a barcode',
    icon: 'barcode-scan',
    onPress: () => navigation.navigate('Scan'),
  } as const;

  function changeText(newText: string): void {
    setTypedText(newText);
    if (scannedBarcode !== undefined) navigation.setParams({ barcode: undefined });
  }

  function renderResults(results: CollectionMatches[]): ReactElement {
    if (results.length > 0) return <GlobalResults text={text} results={results} />;
    if (isDownloading) {
      return (
        <SearchState>
          <EmptyState
            illustration="clock"
            title="No match so far"
            message="Your collections are still downloading to this phone."
          />
        </SearchState>
      );
    }
    return (
      <SearchState>
        <EmptyState
          illustration="search"
          title="Not in your collections"
          message={
            parseBarcode(text).isValid
              ? 'No item has this barcode. Try its name, in case it was added without one.'
              : 'Check the spelling, or try fewer words.'
          }
        />
      </SearchState>
    );
  }

  const header = (
    <Header actions={<IconButton {...scanAction} />}>
      <SearchField
        autoFocus={scannedBarcode === undefined}
        label="Search all collections"
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={text}
        onChangeText={changeText}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      {text.trim() === '' ? (
        <SearchState>
          <EmptyState
            illustration="jar"
            title="Do I already own this?"
            message="Type a name or scan a barcode to look through all your collections, even offline."
            action={scanAction}
          />
        </SearchState>
      ) : (
        <QueryState query={query}>{renderResults}</QueryState>
      )}
    </Screen>
  );
}
