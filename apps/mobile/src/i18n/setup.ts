import { PROBLEMS } from '@quorate/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { common } from './en/common';

/** The rest are in `member-words.ts`, which a browser fetches with the screens that use them. */
export const signInWords = {
	...account,
	...common,
	problem: PROBLEMS,
};

void i18next.use(initReactI18next).init({
	lng: 'en',
	resources: { en: { translation: signInWords } },
	initAsync: false,
	// React Native renders text as text.
	interpolation: { escapeValue: false },
});
