import { formatPhone, parseSignInCode, SECOND } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../../api/failure-text';
import { useRequestCode, useVerifyCode } from '../../api/sign-in';
import { ActionBar, ButtonRow } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { StepHeading } from '../../components/layout/StepHeading';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { CodeField } from '../../components/ui/CodeField';
import { useFlash } from '../../hooks/useFlash';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../routes';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>): ReactNode {
	const { t } = useTranslation();
	const { phone, resendAt } = route.params;
	const flash = useFlash();
	const verify = useVerifyCode(phone);
	const resend = useRequestCode();
	const [typed, setTyped] = useState('');
	const [error, setError] = useState<string>();
	const seconds = useServerTime((now) => Math.max(0, Math.ceil((resendAt - now) / SECOND)));

	function submit(code: string | null): void {
		if (!code) setError(t('problem.signInCodeShape'));
		else if (!verify.isPending) {
			verify.mutate(code, { onError: (failure) => setError(failureText(failure)) });
		}
	}

	function type(text: string): void {
		const code = parseSignInCode(text);
		setTyped(code ?? text);
		setError(undefined);
		if (code && code !== typed) submit(code);
	}

	function onResent(nextResendAt: number): void {
		navigation.setParams({ resendAt: nextResendAt });
		type('');
		flash(t('signIn.resent'));
	}

	const submitTyped = (): void => submit(parseSignInCode(typed));
	const unbrokenPhone = formatPhone(phone).replace(/ /g, '\u00a0');
	return (
		<Screen top="none">
			<ScreenBody>
				<StepHeading
					step="code"
					title={t('signIn.codeTitle')}
					text={t('signIn.codeSent', { phone: unbrokenPhone })}
				/>
				<CodeField
					autoFocus
					label={t('signIn.code')}
					value={typed}
					onChangeText={type}
					onSubmitEditing={submitTyped}
					error={error}
					inputMode="numeric"
					autoComplete="one-time-code"
				/>
				<ButtonRow>
					<Button
						grow
						kind="plain"
						label={t('signIn.changeNumber')}
						onPress={() => navigation.goBack()}
					/>
					<Button
						grow
						kind="plain"
						label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
						disabled={seconds > 0}
						busy={resend.isPending}
						onPress={() => resend.mutate(phone, { onSuccess: onResent })}
					/>
				</ButtonRow>
			</ScreenBody>
			<ActionBar above={<FailureCallout error={resend.error} />}>
				<Button
					grow
					kind="filled"
					label={t('signIn.verify')}
					busy={verify.isPending}
					onPress={submitTyped}
				/>
			</ActionBar>
		</Screen>
	);
}
