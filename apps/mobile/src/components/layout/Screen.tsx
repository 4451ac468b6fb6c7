import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../theme/useLook';
import { Heading } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Mark } from '../ui/Mark';
import { AboveKeyboard } from './AboveKeyboard';
import { ConnectionNotice } from './ConnectionNotice';

interface Props extends PropsWithChildren {
	readonly title?: string;
	/** `banner` tops a tab, and `bar` a screen that can be left with Back. */
	readonly top?: 'bar' | 'banner' | 'none';
	readonly action?: ReactNode;
}

export function Screen({ title, top = 'bar', action, children }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw, dark } = useLook();
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const isFocused = useIsFocused();
	const hasBanner = top === 'banner';
	return (
		<AboveKeyboard
			style={[tw`flex-1 bg-page`, { paddingLeft: insets.left, paddingRight: insets.right }]}
		>
			{isFocused && <StatusBar barStyle={dark || hasBanner ? 'light-content' : 'dark-content'} />}
			<View
				style={[
					tw.style(
						hasBanner && 'rounded-b-2xl bg-banner',
						top === 'bar' && 'border-b border-line bg-card',
					),
					{ paddingTop: insets.top },
				]}
			>
				{hasBanner && (
					<View style={tw`flex-row items-center gap-3 p-4`}>
						<Mark size={32} color="onBanner" />
						<Heading size="title" color="onBanner">
							{title}
						</Heading>
					</View>
				)}
				{top === 'bar' && (
					<View style={tw`flex-row items-start gap-1 p-1`}>
						<IconButton
							icon="arrow-left"
							color="ink"
							label={t('common.back')}
							onPress={() => navigation.goBack()}
						/>
						<View
							style={tw`min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-between`}
						>
							<Heading>{title}</Heading>
							{action}
						</View>
					</View>
				)}
			</View>
			<ConnectionNotice />
			{children}
		</AboveKeyboard>
	);
}

/** The gutter and spacing of scrolling content, which ends clear of the home bar. */
export function useScrollProps(): Pick<
	ScrollViewProps,
	'style' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'tabIndex'
> {
	const { tw } = useLook();
	const { bottom } = useSafeAreaInsets();
	return {
		style: tw`flex-1`,
		contentContainerStyle: [tw`grow gap-3 p-4`, { paddingBottom: 24 + bottom }],
		keyboardShouldPersistTaps: 'handled',
		// So that a keyboard can scroll content that has no control in it.
		tabIndex: 0,
	};
}

export function ScreenBody({
	contentContainerStyle,
	...props
}: ScrollViewProps & { readonly ref?: Ref<ScrollView> }): ReactNode {
	const scroll = useScrollProps();
	return (
		<ScrollView
			{...scroll}
			contentContainerStyle={[scroll.contentContainerStyle, contentContainerStyle]}
			{...props}
		/>
	);
}
