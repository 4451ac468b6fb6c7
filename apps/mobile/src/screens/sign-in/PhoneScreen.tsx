import {
	countryOfPhone,
	formatPhone,
	getCountryCallingCode,
	parsePhone,
	type CountryCode,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/sign-in';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { StepHeading } from '../../components/layout/StepHeading';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { TextField } from '../../components/ui/TextField';
import type { ScreenProps } from '../../routes';
import { failedWith } from '../../session/failure';
import { useObserved } from '../../session/observable';
import { useServices, type Services } from '../../session/services';
import { CountryField } from './CountryField';
import { guessCountry } from './guess-country';

const TONES = {
	expired: 'primary',
	voteNotCast: 'error',
	voteUnconfirmed: 'warning',
	notDeleted: 'error',
	deleted: 'success',
} as const;

interface Values {
	readonly country: CountryCode;
	readonly typed: string;
}

function initialValues({ session, device }: Services): Values {
	const phone = session.expiredPhone ?? '';
	const country = countryOfPhone(phone) ?? guessCountry(device.locale);
	return { country, typed: formatPhone(phone).replace(`+${getCountryCallingCode(country)} `, '') };
}

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>): ReactNode {
	const { t } = useTranslation();
	const request = useRequestCode();
	const services = useServices();
	const ending = useObserved(services.session.ending);
	const isInvited = useObserved(services.session.heldInvite) !== null;
	const [{ typed, country }, setValues] = useState(() => initialValues(services));
	const [hasTried, setTried] = useState(false);
	const phone = parsePhone(typed, country);
	const mistake = t(typed.trim() ? 'problem.phoneInvalid' : 'signIn.phoneEmpty');
	const failure = request.variables === phone ? request.error : null;
	const refusal = failedWith(failure, 'invalid') ? failure.fields.phone : undefined;

	function submit(): void {
		setTried(true);
		if (phone && !request.isPending) {
			request.mutate(phone, { onSuccess: () => navigation.navigate('Code') });
		}
	}

	return (
		<Screen top="none">
			<ScreenBody>
				<StepHeading
					step="phone"
					title={t('signIn.welcome')}
					text={ending ? undefined : t(isInvited ? 'signIn.invited' : 'signIn.intro')}
				/>
				{ending && (
					<Callout
						tone={TONES[ending]}
						title={t(`signIn.ending.${ending}.title`)}
						text={t(`signIn.ending.${ending}.text`)}
					/>
				)}
				<CountryField
					country={country}
					onChange={(picked) => setValues({ typed, country: picked })}
				/>
				<TextField
					label={t('signIn.phone')}
					value={typed}
					onChangeText={(text) => setValues({ typed: text, country })}
					onSubmitEditing={submit}
					error={hasTried && !phone ? mistake : refusal}
					inputMode="tel"
					autoComplete="tel"
				/>
			</ScreenBody>
			<ActionBar above={!refusal && <FailureCallout error={failure} />}>
				<Button
					grow
					kind="filled"
					label={t('signIn.sendCode')}
					busy={request.isPending}
					onPress={submit}
				/>
			</ActionBar>
		</Screen>
	);
}
