import i18next from 'i18next';
import { alerts } from './en/alerts';
import { ballots } from './en/ballots';
import { editor } from './en/editor';
import { elections } from './en/elections';
import { groups } from './en/groups';
import { home } from './en/home';
import { invitations } from './en/invitations';
import { join } from './en/join';
import { overview } from './en/overview';
import { participants } from './en/participants';
import { results } from './en/results';
import { room } from './en/room';
import { signInWords } from './setup';

const english = {
	...signInWords,
	...alerts,
	...ballots,
	...editor,
	...elections,
	...groups,
	...home,
	...invitations,
	...join,
	...overview,
	...participants,
	...results,
	...room,
};

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

i18next.addResourceBundle('en', 'translation', english);
