import { SECOND } from '@quorate/core';
import { SmsError, type MailSender, type SmsSender } from '../../apps/server/src/messaging/senders';

export interface CapturedText {
	readonly to: string;
	readonly text: string;
}

export class CapturingSms implements SmsSender {
	readonly texts: CapturedText[] = [];
	failsFor: (to: string) => boolean = () => false;
	/** These numbers get their text, and the gateway never says so. */
	hangsFor: (to: string) => boolean = () => false;
	/** Beyond this many texts a second, the gateway says that it is busy. */
	perSecond = Infinity;
	onText: (text: CapturedText) => void = () => {};
	private readonly takenAt: number[] = [];

	async send(to: string, text: string): Promise<void> {
		if (this.failsFor(to)) throw new SmsError('refused', 'The stand-in gateway is set to fail.');
		const lastOld = this.takenAt.findLastIndex((time) => time <= Date.now() - SECOND);
		if (this.takenAt.length - 1 - lastOld >= this.perSecond) {
			throw new SmsError('busy', 'The stand-in gateway is busy.');
		}
		this.takenAt.push(Date.now());
		this.texts.push({ to, text });
		this.onText({ to, text });
		if (this.hangsFor(to)) {
			throw new SmsError('unconfirmed', 'The stand-in gateway is set to hang.');
		}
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
