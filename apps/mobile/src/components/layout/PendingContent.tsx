import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '../../api/failure-text';
import { failedWith } from '../../session/failure';
import { useLook } from '../../theme/useLook';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from './EmptyState';

// Each inner list is one card's lines, as their sizes.
const ROW = ['h-4 w-1/2', 'h-3 w-1/3'];
const CARD = ['h-5 w-1/3', 'h-6 w-5/6', 'h-4 w-1/2', 'h-8 w-full'];
const BARS = ['h-4 w-1/3', 'h-2.5 w-full', 'h-4 w-1/4', 'h-2.5 w-full'];
const SHAPES = {
	rows: [ROW, ROW, ROW, ROW],
	cards: [CARD, CARD],
	card: [CARD],
	page: [CARD, ROW, BARS],
	bars: [ROW, BARS],
};

export type ContentShape = keyof typeof SHAPES;

export function LoadingShapes({ shape }: { readonly shape: ContentShape }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View accessible role="progressbar" aria-label={t('common.loading')} style={tw`gap-3`}>
			{SHAPES[shape].map((lines, card) => (
				<Card key={card}>
					{lines.map((size, line) => (
						<View key={line} style={tw`${size} rounded-lg bg-mutedTint`} />
					))}
				</Card>
			))}
		</View>
	);
}

interface Props {
	readonly query: { readonly error: unknown; refetch(): unknown };
	readonly shape: ContentShape;
}

/** Stands in for a query that has no data yet: its shape while it loads, or why it failed. */
export function PendingContent({ query, shape }: Props): ReactNode {
	const { t } = useTranslation();
	// A load that a busy server turned away is tried again by itself.
	if (!query.error || failedWith(query.error, 'busy')) return <LoadingShapes shape={shape} />;
	return (
		<EmptyState
			icon="triangle-exclamation"
			tone="error"
			title={t('failure.title')}
			text={failureText(query.error)}
		>
			<Button label={t('common.retry')} onPress={() => query.refetch()} />
		</EmptyState>
	);
}
