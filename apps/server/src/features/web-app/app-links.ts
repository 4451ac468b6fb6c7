import type { Context } from '../../context';
import { Refusal } from '../../domain/refusal';
import { publicPath } from './page';

// A phone opens this server's links in an app only if these two files name that app.

export function appleAssociation(settings: Context['settings']): object {
	if (!settings.IOS_APP_ID) throw new Refusal('not_found');
	const components = [{ '/': `${publicPath(settings)}i/*` }];
	return { applinks: { details: [{ appIDs: [settings.IOS_APP_ID], components }] } };
}

export function androidAssetLinks({
	ANDROID_APP_ID,
	ANDROID_CERT_SHA256,
}: Context['settings']): object[] {
	if (!ANDROID_APP_ID) throw new Refusal('not_found');
	return [
		{
			relation: ['delegate_permission/common.handle_all_urls'],
			target: {
				namespace: 'android_app',
				package_name: ANDROID_APP_ID,
				sha256_cert_fingerprints: ANDROID_CERT_SHA256,
			},
		},
	];
}
