import { createTransport } from 'nodemailer';
import type { MailSender } from './senders';

export function smtpSender(url: string, from: string, operator: string): MailSender {
	const transport = createTransport(url);
	return {
		async sendToOperator(subject, text) {
			await transport.sendMail({ from, to: operator, subject, text });
		},
	};
}
