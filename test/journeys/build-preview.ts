import { build } from 'vite';
import { previewConfig } from '../../dev/server/preview-config';

export default async function buildPreview() {
	await build(previewConfig('production'));
}
