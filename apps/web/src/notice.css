/* What the server writes into the page, and the app then replaces. */
#notice {
	display: grid;
	gap: 16px;
	margin: auto 0;
	padding: 24px 16px;
	overflow-y: auto;
	color: var(--ink);
	font:
		1rem/1.5 -apple-system,
		BlinkMacSystemFont,
		'Segoe UI',
		Roboto,
		sans-serif;
	text-align: center;

	&::before {
		content: '';
		height: 64px;
		background: var(--primary);
		mask: url('./mark.svg') center / contain no-repeat;
	}
	h1 {
		margin: 0;
		font-size: 1.5rem;
		font-weight: 600;
		line-height: 2rem;
	}
	p {
		margin: 0;
		color: var(--muted);
	}
	a {
		color: var(--primary);
	}
	code {
		display: block;
		color: var(--ink);
		font:
			600 min(2.5rem, 12vw) / 1.3 ui-monospace,
			monospace;
		letter-spacing: 0.1em;
		user-select: all;
	}
	.card {
		padding: 16px 8px;
		border: 1px solid var(--line);
		border-radius: 12px;
		background: var(--card);
	}
	.button {
		padding: 11px;
		border: 1px solid;
		border-radius: 99px;
		font-weight: 600;
		text-decoration: none;
	}
}
