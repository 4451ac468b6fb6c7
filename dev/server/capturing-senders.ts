import { SmsError, type MailSender, type SmsSender } from '../../apps/server/src/messaging/senders';

export interface CapturedText {
	readonly to: string;
	readonly text: string;
}

export class CapturingSms implements SmsSender {
	readonly texts: CapturedText[] = [];
	failsFor: (to: string) => boolean = () => false;
	onText: (text: CapturedText) => void = () => {};

	send(to: string, text: string): Promise<void> {
		if (this.failsFor(to)) {
			return Promise.reject(new SmsError('refused', 'The stand-in gateway is set to fail.'));
		}
		this.texts.push({ to, text });
		this.onText({ to, text });
		return Promise.resolve();
	}

	textsTo(phone: string): string[] {
		return this.texts.filter(({ to }) => to === phone).map(({ text }) => text);
	}

	/** Every text starts with its code. */
	latestCode(phone: string): string {
		const code = this.texts.findLast(({ to }) => to === phone)?.text.split(' ')[0];
		if (!code) throw new Error(`No text was sent to ${phone}.`);
		return code;
	}
}

export class CapturingMail implements MailSender {
	readonly mails: { subject: string; text: string }[] = [];

	sendToOperator(subject: string, text: string): Promise<void> {
		this.mails.push({ subject, text });
		return Promise.resolve();
	}
}
