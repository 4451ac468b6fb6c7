import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { AppText, Heading } from '../ui/AppText';
import { Mark } from '../ui/Mark';

const STEPS = ['phone', 'code', 'selfie'] as const;

interface Props {
	/** Left out when the screen is not reached as part of signing in. */
	readonly step?: (typeof STEPS)[number];
	readonly title: string;
	readonly text?: string;
}

export function StepHeading({ step, title, text }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View style={tw`items-center gap-3 pb-2`}>
			{(step === 'phone' || step === 'code') && (
				<View style={tw`pt-6`}>
					<Mark size={64} color="primary" />
				</View>
			)}
			<Heading size="title" centered>
				{title}
			</Heading>
			{step && (
				<View
					accessible
					role="img"
					aria-label={t('signIn.step', { step: STEPS.indexOf(step) + 1, steps: STEPS.length })}
					style={tw`flex-row gap-2`}
				>
					{STEPS.map((dot) => (
						<View
							key={dot}
							style={tw.style('h-2 rounded-full', dot === step ? 'w-6 bg-primary' : 'w-2 bg-edge')}
						/>
					))}
				</View>
			)}
			{text !== undefined && (
				<AppText centered color="muted">
					{text}
				</AppText>
			)}
		</View>
	);
}
