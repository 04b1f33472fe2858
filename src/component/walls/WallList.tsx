import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import type { Wall } from '../../api/wall/types';
import { EmptyState } from '../common/EmptyState';
import { layoutStyles } from '../common/layoutStyles';
import { renderKeyboardAwareScrollView } from '../common/ScrollContent';
import { ScrollFrame } from '../common/ScrollFrame';
import { SearchField } from '../common/SearchField';
import { useLocalizer } from '../common/useLocalizer';
import { spacing, useTheme } from '../theme';
import { PagingFooter } from './PagingFooter';
import { useWallList } from './useWallList';

/** A phone shows about this many cards. A longer list gets a search field. */
const VISIBLE_WALL_COUNT = 7;

type Props = {
  query: string;
  onChangeQuery(query: string): void;
  renderWall: ListRenderItem<Wall>;
  /** Scrolls with the cards. */
  header: ReactElement | null;
  /** Shown when no wall is stored. */
  emptyState?: ReactElement;
};

/** The stored walls that match `query`, loaded page by page, below their search field. */
export function WallList({ query, onChangeQuery, renderWall, header, emptyState }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { walls, loadedCount, isSearching, isStale, pagingStatus, loadNextPage } = useWallList(query);

  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title={t('walls.noMatch.title')}
      message={t('walls.noMatch.message', { query: query.trim() })}
    />
  );
  const emptyContent = loadedCount === 0 ? emptyState : noMatchState;

  return (
    <>
      {(loadedCount > VISIBLE_WALL_COUNT || query !== '') && (
        <View style={[layoutStyles.column, styles.search]}>
          <SearchField label={t('walls.search')} query={query} onChange={onChangeQuery} />
        </View>
      )}
      <View aria-busy={isStale} style={[layoutStyles.fill, isStale && styles.stale]}>
        <ScrollFrame>
          {scrollProps => (
            <FlatList
              {...scrollProps}
              data={walls}
              renderItem={renderWall}
              initialNumToRender={VISIBLE_WALL_COUNT}
              maxToRenderPerBatch={3}
              windowSize={7}
              renderScrollComponent={renderKeyboardAwareScrollView}
              onEndReached={pagingStatus === 'incomplete' ? loadNextPage : undefined}
              ListHeaderComponent={header}
              ListEmptyComponent={pagingStatus === 'complete' ? emptyContent : null}
              ListFooterComponent={
                <PagingFooter status={pagingStatus} isSearching={isSearching} onRetry={loadNextPage} />
              }
            />
          )}
        </ScrollFrame>
      </View>
      {isStale && <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  stale: { opacity: 0.4 },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
