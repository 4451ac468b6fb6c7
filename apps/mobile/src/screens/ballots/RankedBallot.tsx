import type { BallotContent } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { AppText, Caption } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { useLook } from '../../theme/useLook';
import { BallotHeading } from './BallotHeading';
import { RankedRow } from './RankedRow';
import type { Marks } from './useMarks';

// The list must see two moves in this share of its height, and places the finger short of where it is.
const SCROLLING_EDGE = 0.25;

export function RankedBallot({
	content,
	marks,
}: {
	readonly content: BallotContent;
	readonly marks: Marks;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { picked, move, toggle } = marks;
	const unranked = content.options.filter(({ id }) => !marks.has(id));
	return (
		<GestureHandlerRootView style={tw`flex-1`}>
			<ReorderableList
				data={[...picked]}
				keyExtractor={({ id }) => id}
				onReorder={({ from, to }) => move(from, to)}
				autoscrollThreshold={SCROLLING_EDGE}
				style={tw`flex-1`}
				// In a browser, a row dragged past the end would lengthen the list, and scroll on forever.
				contentContainerStyle={tw`grow overflow-hidden p-4`}
				renderItem={({ item, index }) => (
					<RankedRow
						entry={item}
						index={index}
						isLast={index === picked.length - 1}
						move={move}
						toggle={toggle}
					/>
				)}
				ListHeaderComponent={<BallotHeading content={content} />}
				ListFooterComponent={
					<View style={tw`gap-3 pt-3`}>
						{picked.length > 0 && unranked.length > 0 && (
							<Caption bold style={tw`mt-1`}>
								{t('ballot.unranked')}
							</Caption>
						)}
						{unranked.map(({ id, label }) => (
							<Tappable
								key={id}
								aria-label={t('ballot.addToRanking', { name: label })}
								onPress={() => toggle(id, label)}
								style={tw`flex-row items-center gap-4 rounded-xl border border-line bg-card p-4`}
							>
								<AppText bold style={tw`flex-1`}>
									{label}
								</AppText>
								<Icon name="plus" color="primary" size={18} />
							</Tappable>
						))}
					</View>
				}
			/>
		</GestureHandlerRootView>
	);
}
