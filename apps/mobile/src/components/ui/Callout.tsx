import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { failureText } from '../../api/failure-text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
	primary: 'circle-info',
	muted: 'circle-info',
	success: 'circle-check',
	warning: 'triangle-exclamation',
	error: 'circle-exclamation',
};

interface Props extends PropsWithChildren {
	readonly tone?: Tone;
	readonly icon?: IconName;
	readonly title?: string;
	readonly text?: string;
}

export function Callout({
	tone = 'primary',
	icon = ICONS[tone],
	title,
	text,
	children,
}: Props): ReactNode {
	const { tw } = useLook();
	const isError = tone === 'error';
	useAnnouncement(isError ? [title, text].filter(Boolean).join('. ') : undefined);
	return (
		<View
			role={isError ? 'alert' : undefined}
			style={tw`flex-row gap-3 rounded-xl bg-${tone}Tint p-3`}
		>
			<View style={tw.style('justify-center', title ? 'h-6' : 'h-5')}>
				<Icon name={icon} color={tone} />
			</View>
			<View style={tw`flex-1 items-start`}>
				{title !== undefined && <AppText bold>{title}</AppText>}
				{text !== undefined && <AppText size="caption">{text}</AppText>}
				{children && <View style={tw`mt-2 max-w-full`}>{children}</View>}
			</View>
		</View>
	);
}

/** Nothing while there is no error. */
export function FailureCallout({
	error,
	title,
}: {
	readonly error: unknown;
	readonly title?: string;
}): ReactNode {
	return error ? <Callout tone="error" title={title} text={failureText(error)} /> : null;
}
