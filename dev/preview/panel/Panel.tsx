import type { SignIn } from '@quorate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Connection } from '../../../apps/mobile/src/session/connection';
import { Session } from '../../../apps/mobile/src/session/session';
import { SAMPLE_ACCOUNTS } from '../../samples/sample-accounts';
import type { PanelState } from '../../server/panel-routes';
import { API_PATH, previewDevice } from '../device/preview-device';
import { isOn, setSwitch, SWITCHES } from '../device/switches';

async function callPanel<T>(route: string, body?: object): Promise<T> {
	const post = {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify(body),
	};
	const response = await fetch(`/dev/${route}`, body && post);
	if (!response.ok) throw new Error(await response.text());
	return (await response.json()) as T;
}

async function signInAs(phone: string): Promise<void> {
	const signIn = await callPanel<SignIn>('sign-in', { phone });
	await new Session(previewDevice, new Connection(API_PATH)).begin(signIn);
	location.reload();
}

export function Panel({ startsOpen }: { readonly startsOpen: boolean }): ReactNode {
	const [isOpen, setOpen] = useState(startsOpen);
	const [state, setState] = useState<PanelState>({ texts: [], smsFails: false });
	const [problem, setProblem] = useState('');

	useEffect(() => {
		if (!isOpen) return;
		const read = (): void => void callPanel<PanelState>('state').then(setState, () => {});
		const timer = setInterval(read, 1000);
		read();
		return () => clearInterval(timer);
	}, [isOpen]);

	function failTexts(on: boolean): void {
		setState({ ...state, smsFails: on });
		void callPanel('sms-failure', { on });
	}

	return (
		<aside className="panel">
			<button className="panel-handle" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
				Dev
			</button>
			<div className="panel-body">
				<h2>Sample accounts</h2>
				{SAMPLE_ACCOUNTS.map(({ name, role, phone }) => (
					<button
						key={phone}
						onClick={() => void signInAs(phone).catch((error: Error) => setProblem(error.message))}
					>
						<b>{name}</b> · {role}
					</button>
				))}
				<small>
					{problem ||
						'Each tab is a phone of its own. To sign up, use any valid number, such as +1 201 555 0150.'}
				</small>

				<h2>Switches</h2>
				{SWITCHES.map((name) => (
					<label key={name}>
						<input
							type="checkbox"
							defaultChecked={isOn(name)}
							onChange={({ target }) => setSwitch(name, target.checked)}
						/>
						{name}
					</label>
				))}
				<label>
					<input
						type="checkbox"
						checked={state.smsFails}
						onChange={({ target }) => failTexts(target.checked)}
					/>
					SMS failure
				</label>

				<h2>Captured texts</h2>
				{state.texts.length === 0 && <small>Sign-in codes and invitations appear here.</small>}
				{state.texts.map(({ to, text }, index) => (
					<p key={index} className="text">
						<small>To {to}</small>
						{text}
					</p>
				))}
			</div>
		</aside>
	);
}
