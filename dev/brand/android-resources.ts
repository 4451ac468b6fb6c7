import { DARK, LIGHT } from '../../apps/mobile/src/theme/palette';
import { type Files, markAsVectorDrawable } from './drawing';

const NOTICE = '<!-- Written by `npm run icons`. -->\n';

function colourResources(colours: Readonly<Record<string, string>>): string {
	const lines = Object.entries(colours).map(
		([name, value]) => `    <color name="${name}">${value}</color>\n`,
	);
	return `${NOTICE}<resources>\n${lines.join('')}</resources>\n`;
}

/** Files for `res/`. Every supported Android draws vectors and adaptive icons, so none is a PNG. */
export function androidResources(): Files {
	return {
		// A launcher may mask all but the middle 66 dp, and the splash all but the middle 192.
		'drawable/launcher_mark.xml':
			NOTICE + markAsVectorDrawable({ size: 108, share: 0.48, colour: LIGHT.onPrimary }),
		'drawable/splash_mark.xml':
			NOTICE + markAsVectorDrawable({ size: 288, share: 0.42, colour: '@color/brand_primary' }),
		'values/colors.xml': colourResources({
			brand_page: LIGHT.page,
			brand_primary: LIGHT.primary,
			launcher_background: LIGHT.primary,
		}),
		'values-night/colors.xml': colourResources({
			brand_page: DARK.page,
			brand_primary: DARK.primary,
		}),
	};
}
