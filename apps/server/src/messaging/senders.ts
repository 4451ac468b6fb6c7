export interface SmsSender {
	/** Rejects if the text was not taken. The error's message must be safe to log. */
	send(to: string, text: string): Promise<void>;
}

/** Users have no e-mail address: mail only ever goes to the operator. */
export interface MailSender {
	sendToOperator(subject: string, text: string): Promise<void>;
}
