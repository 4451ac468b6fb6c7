import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvitations, useInvite } from '../../api/invitations';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { ActionBar } from '../../components/layout/ActionBar';
import { PagedList } from '../../components/layout/PagedList';
import { ScreenBody } from '../../components/layout/Screen';
import { PeopleField } from '../../components/roll/PeopleField';
import { Caption, Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import type { ScreenProps } from '../../routes';
import { useSignedIn } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { InvitationRow } from './InvitationRow';
import { ShareCard } from './ShareCard';
import { useTextInvitations } from './useTextInvitations';

function OrganizerInvites({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const invitations = useInvitations(election.id);
	const recordLink = useInvite(election.id);
	const { typed, reading, error, progress, type, send } = useTextInvitations(election.id);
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
						<PeopleField
							text={typed}
							onChange={type}
							reading={reading}
							error={error}
							readOnly={progress !== null}
						/>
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
					disabled={!progress && !reading.isCurrent}
					onPress={() => void send()}
				/>
			</ActionBar>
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
