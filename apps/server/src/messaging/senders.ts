/** `busy` and `refused` texts certainly did not go. An `unconfirmed` one may have. */
export type SmsFault = 'busy' | 'refused' | 'unconfirmed';

/** Its message must be safe to log. */
export class SmsError extends Error {
	constructor(
		readonly fault: SmsFault,
		message: string,
	) {
		super(message);
	}
}

export interface SmsSender {
	/** Rejects with an `SmsError` unless the gateway said that it took the text. */
	send(to: string, text: string): Promise<void>;
}

/** Users have no e-mail address: mail only ever goes to the operator. */
export interface MailSender {
	sendToOperator(subject: string, text: string): Promise<void>;
}
