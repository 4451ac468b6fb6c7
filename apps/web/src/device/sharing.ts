import copyToClipboard from 'copy-to-clipboard';

export async function share(text: string): Promise<boolean> {
	try {
		await navigator.share({ text });
		return true;
	} catch (error) {
		if (error instanceof DOMException && error.name === 'AbortError') return false;
		throw error;
	}
}

export async function copy(text: string): Promise<void> {
	if (!(await copyToClipboard(text))) throw new Error('The browser refused to copy.');
}
