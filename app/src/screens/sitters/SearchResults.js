import { hashKey } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { Strip } from '../../components/Strip';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { NoMatches } from './NoMatches';
import { SearchToolbar } from './SearchToolbar';
import { SitterTile } from './SitterTile';

export function SearchResults({ query, filters, onChangeFilters, onOpenSitter }) {
  const renderRow = (sitter, index) => (
    <View style={[layout.stack, styles.row]}>
      <SitterTile sitter={sitter} serviceType={filters.serviceType} onPress={() => onOpenSitter(sitter.id)} />
      {index === 0 && <Strip>Message a few sitters before you book.</Strip>}
    </View>
  );

  return (
    <PagedList
      // A new search starts at the top.
      key={hashKey([filters])}
      query={query}
      renderRow={renderRow}
      header={<SearchToolbar filters={filters} onChange={onChangeFilters} />}
      empty={<NoMatches filters={filters} onChangeFilters={onChangeFilters} />}
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingVertical: space.xs },
  // Padding instead of `gap`, which FlatList leaves out when it measures the rows that it unmounts.
  row: { paddingBottom: space.m },
});
