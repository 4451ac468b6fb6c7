import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvitations, useInvite } from '../../api/invitations';
import { ActionBar } from '../../components/ActionBar';
import { Caption, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ElectionScreen } from '../../components/ElectionScreen';
import { PagedList } from '../../components/PagedList';
import { ScreenBody } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../providers/services';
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
				row={(invitation) => <InvitationRow invitation={invitation} />}
				empty={<Caption>{t('invite.none')}</Caption>}
				header={
					<View style={tw`gap-3`}>
						<ShareCard
							election={election}
							onShared={() => recordLink.mutate({ channel: 'link' })}
						/>
						<Heading style={tw`mt-3`}>{t('invite.bySms')}</Heading>
						<TextField
							multiline
							label={t('invite.phones')}
							hint={t('invite.phonesHint')}
							value={typed}
							onChangeText={type}
							error={error}
							readOnly={progress !== null}
							keyboardType="numbers-and-punctuation"
							autoCorrect={false}
							style={tw`max-h-48 min-h-20`}
						/>
						{!progress && <ContactsButton numbers={contactNumbers} />}
						<Heading style={tw`mt-3`}>{t('invite.list')}</Heading>
					</View>
				}
			/>
			<ActionBar>
				<Button
					grow
					kind="filled"
					label={progress ? t('invite.sending', progress) : t('invite.send')}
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

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
	const { t } = useTranslation();
	const { user } = useSignedIn();
	return (
		<ElectionScreen title={t('invite.title')} electionId={route.params.electionId}>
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
