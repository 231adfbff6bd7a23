import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../themes/theme';
import { Button } from './Button';
import { useBottomPadding } from './Screen';
import { ErrorState, Skeleton } from './States';

interface PagedListProps<Item> {
  queryKey: QueryKey;
  fetchPage(cursor?: string): Promise<{ items: Item[]; nextCursor: string | null }>;
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A virtualized list over a cursor-paged endpoint, with every state and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  queryKey,
  fetchPage,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const refresh = useAsyncAction(query.refetch);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const unloadedState = query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
  const nextPageState = query.isFetchNextPageError ? (
    <Button label={t('common.retry')} variant="link" onPress={query.fetchNextPage} />
  ) : (
    <Skeleton heights={[72]} />
  );
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : unloadedState}
      ListFooterComponent={query.hasNextPage ? nextPageState : null}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.run()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING.stack,
        paddingHorizontal: SPACING.screen,
        paddingTop: 2,
        paddingBottom: useBottomPadding(),
      }}
    />
  );
}
