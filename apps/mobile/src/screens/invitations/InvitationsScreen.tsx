import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvitations, useInvite } from '../../api/invitations';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { ActionBar } from '../../components/layout/ActionBar';
import { PagedList } from '../../components/layout/PagedList';
import { ScreenBody } from '../../components/layout/Screen';
import { Caption, Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import type { ScreenProps } from '../../routes';
import { useSignedIn } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { ContactsButton, ContactsSheet, useContactNumbers } from './ContactPicker';
import { InvitationRow } from './InvitationRow';
import { ShareCard } from './ShareCard';
import { useTextInvitations } from './useTextInvitations';

function OrganizerInvites({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const invitations = useInvitations(election.id);
	const contactNumbers = useContactNumbers();
	const recordLink = useInvite(election.id);
	const { typed, error, progress, type, send } = useTextInvitations(election.id);
	return (
		<>
			<PagedList
				list={invitations}
				shape="rows"
				isGrowing={progress !== null || recordLink.isPending}
				row={(invitation) => <InvitationRow invitation={invitation} />}
				empty={<Caption>{t('invitations.none')}</Caption>}
				header={
					<View style={tw`gap-3`}>
						<ShareCard
							election={election}
							onShared={() => recordLink.mutate({ channel: 'link' })}
						/>
						<Heading style={tw`mt-3`}>{t('invitations.bySms')}</Heading>
						<TextField
							multiline
							label={t('invitations.phones')}
							hint={t('invitations.phonesHint')}
							value={typed}
							onChangeText={type}
							error={error}
							readOnly={progress !== null}
							keyboardType="numbers-and-punctuation"
							autoCorrect={false}
							style={tw`max-h-48 min-h-20`}
						/>
						{!progress && <ContactsButton numbers={contactNumbers} />}
						<Heading style={tw`mt-3`}>{t('invitations.list')}</Heading>
					</View>
				}
			/>
			<ActionBar>
				<Button
					grow
					kind="filled"
					label={progress ? t('invitations.sending', progress) : t('invitations.send')}
					busy={progress !== null}
					onPress={() => void send()}
				/>
			</ActionBar>
			<ContactsSheet
				numbers={contactNumbers}
				onPick={(picked) => type([typed, ...picked].join('\n').trim())}
			/>
		</>
	);
}

export function InvitationsScreen({ route }: ScreenProps<'Invitations'>): ReactNode {
	const { t } = useTranslation();
	const { user } = useSignedIn();
	return (
		<ElectionScreen title={t('invitations.title')} electionId={route.params.electionId}>
			{(election) =>
				election.organizerId === user.id ? (
					<OrganizerInvites election={election} />
				) : (
					<ScreenBody>
						<ShareCard election={election} />
					</ScreenBody>
				)
			}
		</ElectionScreen>
	);
}
