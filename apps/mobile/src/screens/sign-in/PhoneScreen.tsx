import { isSupportedCountry, parsePhone, type CountryCode } from '@quorate/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/sign-in';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { StepHeading } from '../../components/layout/StepHeading';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { TextField } from '../../components/ui/TextField';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../session/services';
import { CountryField } from './CountryField';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>): ReactNode {
	const { t } = useTranslation();
	const request = useRequestCode();
	const region = useServices().device.locale.region();
	const form = useFormik<{ country: CountryCode; typed: string }>({
		initialValues: { country: isSupportedCountry(region) ? region : 'US', typed: '' },
		validate: ({ typed, country }) =>
			parsePhone(typed, country)
				? {}
				: { typed: t(typed.trim() ? 'problem.phoneInvalid' : 'signIn.phoneEmpty') },
		onSubmit({ typed, country }) {
			const phone = parsePhone(typed, country);
			if (phone) {
				request.mutate(phone, {
					onSuccess: (resendAt) => navigation.navigate('Code', { phone, resendAt }),
				});
			}
		},
	});

	return (
		<Screen top="none">
			<ScreenBody>
				<StepHeading step="phone" title={t('signIn.welcome')} text={t('signIn.intro')} />
				<CountryField country={form.values.country} onChange={form.handleChange('country')} />
				<TextField
					label={t('signIn.phone')}
					value={form.values.typed}
					onChangeText={form.handleChange('typed')}
					onSubmitEditing={() => form.handleSubmit()}
					error={form.submitCount > 0 ? form.errors.typed : undefined}
					inputMode="tel"
					autoComplete="tel"
				/>
			</ScreenBody>
			<ActionBar above={<FailureCallout error={request.error} />}>
				<Button
					grow
					kind="filled"
					label={t('signIn.sendCode')}
					busy={request.isPending}
					onPress={form.handleSubmit}
				/>
			</ActionBar>
		</Screen>
	);
}
