import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsOnline } from '../tools/queries/connectivity';
import { useLibrary } from '../tools/queries/library';
import Banner from './Common/Banner';
import IconButton from './Common/IconButton';
import Screen from './Common/Screen';
import ScreenList from './Common/ScreenList';
import SearchField from './Common/SearchField';
import TabHeading from './Common/TabHeading';
import FilterChips from './Library/FilterChips';
import LibraryPlaceholder from './Library/LibraryPlaceholder';
import LibraryRow from './Library/LibraryRow';

const renderRow = ({ item }) => <LibraryRow entry={item} />;

const Library = ({ navigation }) => {
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const isOnline = useIsOnline();
  const libraryQuery = useLibrary({ filter, searchText });
  const { data: entries, hasNextPage, fetchNextPage } = libraryQuery;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const handleEndReached = () => {
    if (hasNextPage) fetchNextPage();
  };

  return (
    <Screen scrollable={false} edges={['top']}>
      <TabHeading
        title="Library"
        trailing={
          <IconButton
            icon="settings-outline"
            label="Settings"
            tone="body"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScreenList
        ref={listRef}
        data={entries}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        onEndReached={handleEndReached}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.controls}>
            <SearchField
              label="Search everything"
              value={searchText}
              onChangeText={setSearchText}
            />
            <FilterChips value={filter} onChange={setFilter} />
            {!isOnline && (
              <Banner
                tone="muted"
                icon="cloud-offline-outline"
                message="You’re offline. Your library still works, and new captures will wait."
                style={styles.offlineNote}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <LibraryPlaceholder
            query={libraryQuery}
            filter={filter}
            isSearching={searchText.trim() !== ''}
            onClearFilter={() => setFilter('all')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  controls: { gap: spacing.xs, paddingBottom: spacing.xs },
  offlineNote: { marginBottom: spacing.xs },
});

export default Library;
