import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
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
	const busy = request?.isPending;

	return (
		<Sheet title={title} onDismiss={() => !busy && onDismiss()}>
			<ScrollView
				ref={scroll}
				tabIndex={0}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={tw`gap-3 px-4 pb-1`}
				onContentSizeChange={() =>
					Boolean(request?.error) && scroll.current?.scrollToEnd({ animated: false })
				}
			>
				{children}
				{failure || <FailureCallout error={request?.error} />}
			</ScrollView>
			<View style={tw`p-4`}>
				<ButtonRow>
					<Button
						grow
						label={dismissLabel ?? t('common.cancel')}
						disabled={busy}
						onPress={onDismiss}
					/>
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
