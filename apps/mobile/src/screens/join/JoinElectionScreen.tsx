import { hasSelfie, parseInviteCode, type Joinable } from '@quorate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useMe } from '../../api/account';
import { failureText } from '../../api/failure-text';
import { useJoin, useJoinPreview } from '../../api/rolls/join';
import { ActionBar } from '../../components/layout/ActionBar';
import { LoadingShapes } from '../../components/layout/PendingContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { CodeField } from '../../components/ui/CodeField';
import { useStack, type ScreenProps } from '../../routes';
import { failedWith } from '../../session/failure';
import { JoinPreview } from './JoinPreview';

function JoinForm({ linkedCode }: { readonly linkedCode: string }): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const { identityStatus } = useMe();
	const [typed, setTyped] = useState(linkedCode);
	const [isIncomplete, setIncomplete] = useState(false);
	const code = parseInviteCode(typed);
	const preview = useJoinPreview(code);
	const join = useJoin();
	const isDead = failedWith(preview.error, 'invite_expired', 'invite_unknown');
	const found = isDead ? undefined : preview.data;

	useEffect(() => {
		if (found) Keyboard.dismiss();
	}, [found]);

	function type(text: string): void {
		setTyped(parseInviteCode(text) ?? text);
		setIncomplete(false);
		join.reset();
	}

	const find = (): void => (code ? void preview.refetch() : setIncomplete(true));
	const open = ({ kind, id }: Joinable): void =>
		kind === 'group'
			? navigation.replace('Group', { groupId: id })
			: navigation.replace('Overview', { electionId: id });

	function nextStep(): { label: string; onPress: () => void; busy?: boolean } {
		if (!found || !code) {
			return { label: t('join.find'), onPress: find, busy: preview.isFetching };
		}
		if (found.me) return { label: t(`join.${found.kind}.open`), onPress: () => open(found) };
		if (!hasSelfie(identityStatus)) {
			return { label: t('join.addSelfie'), onPress: () => navigation.navigate('Selfie') };
		}
		return {
			label: t('join.accept'),
			onPress: () => join.mutate(code, { onSuccess: open, onError: find }),
			busy: join.isPending,
		};
	}

	const lookupError = preview.error && !found ? failureText(preview.error) : undefined;
	return (
		<Screen title={t(`join.${found?.kind ?? 'election'}.title`)}>
			<ScreenBody>
				<CodeField
					autoFocus={linkedCode === ''}
					label={t('join.code')}
					hint={found ? undefined : t('join.codeHint')}
					value={typed}
					onChangeText={type}
					onSubmitEditing={find}
					error={isIncomplete ? t('join.codeIncomplete') : lookupError}
					autoCapitalize="characters"
					autoComplete="off"
				/>
				{preview.isLoading && <LoadingShapes shape="card" />}
				{found && <JoinPreview joinable={found} />}
			</ScreenBody>
			<ActionBar above={<FailureCallout error={found && !found.me && join.error} />}>
				<Button grow kind="filled" {...nextStep()} />
			</ActionBar>
		</Screen>
	);
}

export function JoinElectionScreen({ route }: ScreenProps<'Join'>): ReactNode {
	const code = route.params?.code ?? '';
	// A second link starts the form afresh.
	return <JoinForm key={code} linkedCode={code} />;
}
