import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { leavesDoubt } from '../../session/failure';
import { useLook } from '../../theme/useLook';
import { Button } from '../ui/Button';
import { FailureCallout } from '../ui/Callout';
import { ButtonRow } from './ActionBar';
import { Sheet } from './Sheet';

interface Props extends PropsWithChildren {
	readonly title: string;
	readonly confirmLabel: string;
	readonly dismissLabel?: string;
	readonly destructive?: boolean;
	/** The call that confirming starts. */
	readonly request?: { readonly isPending: boolean; readonly error: unknown };
	/** Shown in place of the usual words for the request's error. */
	readonly failure?: ReactNode;
	/** Left out once there is nothing to confirm any more. */
	readonly onConfirm?: () => void;
	readonly onDismiss: () => void;
}

export function ConfirmSheet({
	title,
	confirmLabel,
	dismissLabel,
	destructive,
	request,
	failure,
	onConfirm,
	onDismiss,
	children,
}: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const scroll = useRef<ScrollView>(null);
	const failureTop = useRef(0);
	const [shownHeight, setShownHeight] = useState(Infinity);
	const [fullHeight, setFullHeight] = useState(0);
	const isCutOff = fullHeight > shownHeight + 1;
	const busy = request?.isPending;
	const hasFailed = Boolean(request?.error);
	// "Not yet" or "Keep open" would be a promise, once the request may have gone through.
	const wayOut = leavesDoubt(request?.error) ? t('common.goBack') : dismissLabel;

	function showFailure(): void {
		if (hasFailed) scroll.current?.scrollTo({ y: failureTop.current, animated: false });
	}

	return (
		<Sheet title={title} onDismiss={() => !busy && onDismiss()}>
			<ScrollView
				ref={scroll}
				tabIndex={0}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={tw`gap-3 px-4 pb-2`}
				onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
				onContentSizeChange={(_width, height) => {
					setFullHeight(height);
					showFailure();
				}}
			>
				{children}
				{(hasFailed || failure) && (
					<View
						onLayout={({ nativeEvent }) => {
							failureTop.current = nativeEvent.layout.y;
							showFailure();
						}}
					>
						{failure || <FailureCallout error={request?.error} />}
					</View>
				)}
			</ScrollView>
			<View style={tw.style('border-t px-4 pb-4 pt-3', isCutOff ? 'border-line' : 'border-card')}>
				<ButtonRow>
					<Button grow label={wayOut ?? t('common.cancel')} disabled={busy} onPress={onDismiss} />
					{onConfirm && (
						<Button
							grow
							kind="filled"
							tone={destructive ? 'error' : 'primary'}
							label={confirmLabel}
							busy={busy}
							onPress={onConfirm}
						/>
					)}
				</ButtonRow>
			</View>
		</Sheet>
	);
}
