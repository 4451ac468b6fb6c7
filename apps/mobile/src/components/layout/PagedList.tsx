import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Paged } from '../../api/paged';
import { useSteadyRows, type SteadyRow } from '../../hooks/useSteadyRows';
import { useLook } from '../../theme/useLook';
import { Button } from '../ui/Button';
import { ActionBar, ButtonRow } from './ActionBar';
import { LoadMoreButton, usePagingProps } from './Paging';
import { PendingContent, type ContentShape } from './PendingContent';
import { useScrollProps } from './Screen';

interface Props<Item> {
	readonly list: Paged<Item>;
	readonly shape: ContentShape;
	/** A row that `hasLeft` the list keeps its place for as long as the list is in sight. */
	readonly row: (item: Item, hasLeft: boolean) => ReactElement;
	/** Needed only for items without an `id`. */
	readonly keyOf?: (item: Item) => string;
	readonly header?: ReactElement | null;
	readonly empty: ReactElement;
	/** The person is adding rows, which go straight to their places. */
	readonly isGrowing?: boolean;
	/** Names the search or filter. Under another one the rows start afresh. */
	readonly filter?: string;
	/** Buttons for a bar under the list. They follow its rows instead when a bar would crowd them out. */
	readonly actions?: (isEmpty: boolean) => ReactNode;
}

const idOf = (item: unknown): string => (item as { id: string }).id;

export function PagedList<Item>({
	list: { items, query },
	shape,
	row,
	keyOf = idOf,
	header,
	empty,
	isGrowing = false,
	filter,
	actions,
}: Props<Item>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const view = useRef<FlatList<SteadyRow<Item>>>(null);
	const { rows, hasNewFirst, hold, release } = useSteadyRows(
		{ items, query },
		keyOf,
		isGrowing,
		filter,
	);
	const [height, setHeight] = useState(Infinity);
	const [barHeight, setBarHeight] = useState(0);
	const hasRoomForBar = barHeight <= height / 2;
	const buttons = actions?.(query.data !== undefined && rows.length === 0);

	function showLatest(): void {
		release();
		view.current?.scrollToOffset({ offset: 0 });
	}
	function noteTouch(): false {
		hold();
		return false;
	}

	return (
		<View
			style={tw`flex-1`}
			onStartShouldSetResponderCapture={noteTouch}
			// A screen that is out of sight has no height.
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
		>
			<FlatList
				ref={view}
				{...useScrollProps()}
				data={rows}
				renderItem={({ item: { item, hasLeft } }) => row(item, hasLeft)}
				initialNumToRender={shape === 'cards' ? 5 : 12}
				windowSize={7}
				ListHeaderComponent={header}
				ListEmptyComponent={query.data ? empty : <PendingContent query={query} shape={shape} />}
				ListFooterComponent={
					<View style={tw`gap-3`}>
						<LoadMoreButton query={query} />
						{!hasRoomForBar && <ButtonRow>{buttons}</ButtonRow>}
					</View>
				}
				{...usePagingProps(query, release)}
			/>
			{hasRoomForBar && buttons && (
				<View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
					<ActionBar>{buttons}</ActionBar>
				</View>
			)}
			{hasNewFirst && (
				<View style={tw`absolute top-1 self-center rounded-full bg-card shadow-md`}>
					<Button icon="arrow-up" label={t('common.showLatest')} onPress={showLatest} />
				</View>
			)}
		</View>
	);
}
