import type { BallotContent } from '@quorate/core';
import { lazy, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenBody } from '../../components/layout/Screen';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { ballotInstruction } from '../../i18n/ballot-text';
import { useLook } from '../../theme/useLook';
import { BallotHeading } from './BallotHeading';
import type { Marks } from './useMarks';

// Dragging takes more script than the rest of voting, so a browser fetches it only for a ranking.
const RankedBallot = lazy(async () => ({ default: (await import('./RankedBallot')).RankedBallot }));

interface Props extends PropsWithChildren {
	readonly content: BallotContent;
	readonly marks: Marks;
}

/** The ballot of every type that has options. Its children stand in for them when there are none. */
export function OptionBallot({ content, marks, children }: Props): ReactNode {
	const { tw } = useLook();
	const hasOptions = content.options.length > 0;
	if (content.type === 'ranked' && hasOptions) {
		return <RankedBallot content={content} marks={marks} />;
	}

	const isSingle = content.type === 'single';
	return (
		<ScreenBody>
			<BallotHeading content={content} />
			{hasOptions ? (
				<View
					role={isSingle ? 'radiogroup' : 'group'}
					aria-label={ballotInstruction(content)}
					style={tw`gap-3`}
				>
					{content.options.map(({ id, label }) => (
						<ChoiceCard
							key={id}
							id={id}
							label={label}
							role={isSingle ? 'radio' : 'checkbox'}
							checked={marks.has(id)}
							onChoose={marks.toggle}
						/>
					))}
				</View>
			) : (
				children
			)}
		</ScreenBody>
	);
}
