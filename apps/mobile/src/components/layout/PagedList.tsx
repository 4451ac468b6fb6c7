import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';
import type { Paged } from '../../api/paged';
import { useLook } from '../../theme/useLook';
import { Button } from '../ui/Button';
import { PendingContent, type ContentShape } from './PendingContent';
import { useScrollProps } from './Screen';

interface Props<Item> {
	readonly list: Paged<Item>;
	readonly shape: ContentShape;
	readonly row: (item: Item) => ReactElement;
	/** Needed only for items without an `id`. */
	readonly keyOf?: (item: Item) => string;
	readonly header?: ReactElement | null;
	readonly empty: ReactElement;
}

export function PagedList<Item>({
	list: { items, query },
	shape,
	row,
	keyOf,
	header,
	empty,
}: Props<Item>): ReactNode {
	const { t } = useTranslation();
	const { colors } = useLook();
	// Not the query's own flag, which would show the spinner at every poll.
	const [isPulled, setPulled] = useState(false);

	function refresh(): void {
		setPulled(true);
		void query.refetch().finally(() => setPulled(false));
	}
	function loadMore(): void {
		if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
	}

	return (
		<FlatList
			{...useScrollProps()}
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => row(item)}
			initialNumToRender={shape === 'cards' ? 5 : 12}
			windowSize={7}
			ListHeaderComponent={header}
			ListEmptyComponent={query.data ? empty : <PendingContent query={query} shape={shape} />}
			ListFooterComponent={
				query.hasNextPage ? (
					<Button
						kind="plain"
						label={t('common.loadMore')}
						busy={query.isFetchingNextPage}
						onPress={loadMore}
					/>
				) : null
			}
			onEndReached={loadMore}
			refreshControl={
				<RefreshControl
					refreshing={isPulled}
					onRefresh={refresh}
					tintColor={colors.muted}
					colors={[colors.primary]}
				/>
			}
		/>
	);
}
