import { correctPeopleList } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListReading } from '../../hooks/usePeopleList';
import { useLook } from '../../theme/useLook';
import { Progress } from '../ui/Progress';
import { TextField } from '../ui/TextField';
import { ContactPicker } from './ContactPicker';
import { PeopleRead } from './PeopleRead';
import { ProblemLines } from './ProblemLines';

interface Props {
	readonly text: string;
	readonly onChange: (text: string) => void;
	/** From `usePeopleList(text)`. */
	readonly reading: ListReading;
	readonly error?: string;
	readonly readOnly?: boolean;
}

/** Takes people typed, pasted or picked from contacts, and shows what it made of them. */
export function PeopleField({ text, onChange, reading, error, readOnly }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { people, problems, repeats, percent, isCurrent } = reading;
	return (
		<View style={tw`gap-3`}>
			<TextField
				multiline
				label={t('people.field')}
				hint={text === '' ? t('people.hint') : undefined}
				value={text}
				onChangeText={onChange}
				error={error}
				readOnly={readOnly}
				autoCapitalize="words"
				autoCorrect={false}
				spellCheck={false}
				style={tw`max-h-36 min-h-28`}
			/>
			<ContactPicker
				disabled={readOnly}
				onPick={(lines) => onChange([text.trimEnd(), ...lines].filter(Boolean).join('\n'))}
			/>
			{percent === null ? (
				<>
					<ProblemLines
						problems={problems}
						disabled={readOnly === true || !isCurrent}
						onFix={(problem, fixed) => onChange(correctPeopleList(text, problem, fixed))}
					/>
					<PeopleRead people={people} repeats={repeats} />
				</>
			) : (
				<Progress label={t('people.reading')} percent={percent} />
			)}
		</View>
	);
}
