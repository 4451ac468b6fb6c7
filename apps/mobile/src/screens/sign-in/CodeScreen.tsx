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
import { useStack } from '../../routes';
import type { CodeStep } from '../../session/schemas';
import { useServices } from '../../session/services';

const secondsUntil = (time: number): number => Math.max(0, Math.ceil((time - Date.now()) / SECOND));

function CodeForm({ firstStep }: { readonly firstStep: CodeStep }): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const flash = useFlash();
	const [step, setStep] = useState(firstStep);
	const verify = useVerifyCode(step);
	const resend = useRequestCode();
	const [typed, setTyped] = useState('');
	const [isIncomplete, setIncomplete] = useState(false);
	const seconds = useServerTime(() => secondsUntil(step.resendAt));
	// An answer says nothing about digits that were changed after it was asked for.
	const isSent = verify.variables === typed;
	const refusal = isSent && verify.error ? failureText(verify.error) : undefined;

	function submitTyped(): void {
		if (!parseSignInCode(typed)) setIncomplete(true);
		else if (!verify.isPending) verify.mutate(typed);
	}

	function type(text: string): void {
		const code = parseSignInCode(text);
		setTyped(code ?? text);
		setIncomplete(false);
		if (code && code !== typed) verify.mutate(code);
	}

	function onResent(next: CodeStep): void {
		setStep(next);
		if (refusal) setTyped((current) => (current === typed ? '' : current));
		if (next.text === 'sent') flash(t('signIn.resent'));
	}

	const unbrokenPhone = formatPhone(step.phone).replace(/ /g, '\u00a0');
	return (
		<Screen top="none">
			<ScreenBody>
				<StepHeading
					step="code"
					title={t('signIn.codeTitle')}
					text={t(`signIn.text.${step.text}`, { phone: unbrokenPhone })}
				/>
				<CodeField
					autoFocus
					label={t('signIn.code')}
					value={typed}
					onChangeText={type}
					onSubmitEditing={submitTyped}
					error={isIncomplete ? t('problem.signInCodeShape') : refusal}
					inputMode="numeric"
					autoComplete="one-time-code"
				/>
				<ButtonRow>
					<Button
						grow
						kind="plain"
						label={t('signIn.changeNumber')}
						onPress={() => navigation.popTo('Phone')}
					/>
					<Button
						grow
						kind="plain"
						label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
						disabled={seconds > 0}
						busy={resend.isPending}
						onPress={() => resend.mutate(step.phone, { onSuccess: onResent })}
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

export function CodeScreen(): ReactNode {
	// Read once, because the session forgets the step while this screen is still sliding away.
	const [step] = useState(useServices().session.codeStep.get);
	return step && <CodeForm firstStep={step} />;
}
