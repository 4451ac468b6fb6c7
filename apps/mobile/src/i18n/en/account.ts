export const account = {
	signIn: {
		step: 'Step {{step}} of {{steps}}',
		welcome: 'Welcome to Quorate',
		intro: 'Decide together. Your phone number makes sure that each member gets one vote.',
		invited:
			'Sign in to open your invitation. Your phone number makes sure that each member gets one vote.',
		country: 'Country',
		countryIs: 'Country: {{name}}',
		searchCountries: 'Search by name or code',
		phone: 'Phone number',
		phoneEmpty: 'Enter your phone number',
		sendCode: 'Send code',
		codeTitle: 'Enter your code',
		text: {
			sent: 'We texted 6 digits to {{phone}}.',
			unconfirmed:
				'We could not confirm the text to {{phone}}. Enter its 6 digits if it arrives, or ask for a new code.',
			earlier:
				'A code for {{phone}} was already requested. Enter its 6 digits if it arrives, or ask for a new one.',
		},
		code: '6-digit code',
		verify: 'Continue',
		resend: 'Send a new code',
		resendIn: 'New code in {{seconds}} s',
		resent: 'A new code is on its way',
		changeNumber: 'Change number',
		ending: {
			expired: {
				title: 'Your sign-in expired',
				text: 'Sign in again to carry on. Any unsaved form is still on this phone.',
			},
			voteNotCast: {
				title: 'Your vote was not cast',
				text: 'Your sign-in expired. Sign in again, then cast your vote.',
			},
			voteUnconfirmed: {
				title: 'Your vote is not confirmed',
				text: 'Your sign-in expired. Sign in again to see whether an earlier try arrived.',
			},
			notDeleted: {
				title: 'Your account was not deleted',
				text: 'Your sign-in expired. Sign in again, then delete it from your profile.',
			},
			deleted: {
				title: 'Your account was deleted',
				text: 'Its name, number and selfie are erased, and nothing of it is left on this phone.',
			},
		},
	},
	selfie: {
		title: 'Take a selfie',
		privacy: 'Only you see it, unless you join an election whose organizer reviews selfies.',
		take: 'Take photo',
		notNow: 'Not now',
		deniedTitle: 'Camera access is off',
		denied:
			'Quorate needs one selfie to confirm who you are before you can vote. Allow the camera in Settings.',
		deniedInBrowser:
			'Quorate needs one selfie to confirm who you are before you can vote. Allow the camera in the menu beside this page’s address, then try again.',
		openSettings: 'Open settings',
		unavailableTitle: 'No front camera',
		unavailable:
			'The front camera is missing or busy. Close other apps that use it, or sign in on another phone.',
		interrupted: 'The camera is busy. End any video call, or close the app that uses it.',
		captureFailed: 'The photo could not be taken. Try again.',
		previewTitle: 'Is this you?',
		yours: 'Your selfie',
		noFace: 'We could not find a face. Look at the camera in good light and retake the photo.',
		uploadFailed: 'Your selfie was not saved',
		uploadUnconfirmed: 'Your selfie may not have arrived',
		retake: 'Retake',
		submit: 'Submit',
		saved: 'Selfie saved',
		blockedTitle: 'Voting is blocked',
		blocked: 'Add a selfie to join, create and vote in elections.',
		add: 'Add a selfie',
	},
	profile: {
		name: 'Your name',
		nameHint: 'As your group knows you. An election keeps the name you joined with.',
		editName: 'Change name',
		nameSaved: 'Name saved',
		retake: 'Retake selfie',
		identity: {
			unverified: { title: 'Not confirmed', text: 'Sign in again to confirm your phone.' },
			phone_ok: { title: 'Selfie needed', text: 'Your phone is confirmed. Add a selfie to vote.' },
			pending_selfie_ok: {
				title: 'Ready to vote',
				text: 'Your phone is confirmed and your selfie is saved.',
			},
			verified: {
				title: 'Verified',
				text: 'Your phone is confirmed, and an organizer has checked your selfie.',
			},
		},
		signOut: 'Sign out',
		signOutTitle: 'Sign out?',
		signOutText:
			'Your votes and elections stay in your account. Forms that you have not saved are removed from this phone.',
		delete: 'Delete account',
		deleteTitle: 'Delete your account?',
		deleteErases: 'Your name, phone number, selfie and alerts are erased for good.',
		deleteKeepsVotes: 'Votes you have cast still count. Signing up again gives no second vote.',
		deleteEndsElections:
			'Your drafts are deleted, your scheduled elections cancelled and your open ones closed.',
		deleteConfirm: 'Delete for good',
	},
} as const;
