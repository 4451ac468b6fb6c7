import { PROBLEMS } from '@quorate/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { common } from './en/common';
import { editor } from './en/editor';
import { elections } from './en/elections';
import { people } from './en/people';
import { voting } from './en/voting';

const english = {
	...common,
	...account,
	...elections,
	...editor,
	...voting,
	...people,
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
