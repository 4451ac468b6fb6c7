import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LIGHT } from '../../apps/mobile/src/theme/palette';
import { androidResources } from './android-resources';
import { type Files, markAsSvg } from './drawing';
import { iosAssets } from './ios-assets';

const ROOT = path.resolve(import.meta.dirname, '../..');

async function writeInto(folder: string, files: Files): Promise<void> {
	for (const [name, contents] of Object.entries(files)) {
		const file = path.join(ROOT, folder, name);
		await mkdir(path.dirname(file), { recursive: true });
		await writeFile(file, contents);
		console.log(`${folder}/${name}`);
	}
}

await writeInto('apps/mobile/android/app/src/main/res', androidResources());
await writeInto('apps/mobile/ios/Quorate/Images.xcassets', await iosAssets());
for (const folder of ['apps/web/src', 'docs/images']) {
	await writeInto(folder, { 'mark.svg': markAsSvg({ size: 96, share: 1, colour: LIGHT.primary }) });
}
