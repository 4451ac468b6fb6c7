import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Paged } from '../../api/paged';
import { useLook } from '../../theme/useLook';
import { Button } from '../ui/Button';

type Query = Paged<unknown>['query'];

function loadMore(query: Query): void {
	if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

/** Makes a list load more at its end, and afresh when it is pulled down. */
export function usePagingProps(
	query: Query,
	onPull?: () => void,
): { onEndReached: () => void; refreshControl: ReactElement<RefreshControlProps> } {
	const { colors } = useLook();
	// Not the query's own flag, which would show the spinner at every poll.
	const [isPulled, setPulled] = useState(false);

	function refresh(): void {
		onPull?.();
		setPulled(true);
		void query.refetch().finally(() => setPulled(false));
	}

	return {
		onEndReached: () => loadMore(query),
		refreshControl: (
			<RefreshControl
				refreshing={isPulled}
				onRefresh={refresh}
				tintColor={colors.muted}
				colors={[colors.primary]}
			/>
		),
	};
}

export function LoadMoreButton({ query }: { readonly query: Query }): ReactNode {
	const { t } = useTranslation();
	if (!query.hasNextPage) return null;
	return (
		<Button
			kind="plain"
			label={t('common.loadMore')}
			busy={query.isFetchingNextPage}
			onPress={() => loadMore(query)}
		/>
	);
}
