import { PROBLEMS } from '@quorate/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { alerts } from './en/alerts';
import { ballots } from './en/ballots';
import { common } from './en/common';
import { editor } from './en/editor';
import { elections } from './en/elections';
import { home } from './en/home';
import { invitations } from './en/invitations';
import { join } from './en/join';
import { overview } from './en/overview';
import { participants } from './en/participants';
import { results } from './en/results';

const english = {
	...account,
	...alerts,
	...ballots,
	...common,
	...editor,
	...elections,
	...home,
	...invitations,
	...join,
	...overview,
	...participants,
	...results,
	problem: PROBLEMS,
};

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

void i18next.use(initReactI18next).init({
	lng: 'en',
	resources: { en: { translation: english } },
	initAsync: false,
	// React Native renders text as text.
	interpolation: { escapeValue: false },
});
