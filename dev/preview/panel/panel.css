.panel {
	font:
		14px/20px system-ui,
		Roboto,
		sans-serif;
}
.panel-body {
	position: fixed;
	inset: 0 0 0 auto;
	z-index: 10000;
	display: none;
	box-sizing: border-box;
	width: 290px;
	padding: 4px 20px 20px;
	overflow-y: auto;
	background: Canvas;
	box-shadow: 0 0 24px #0006;
}
.panel-handle {
	position: fixed;
	top: 16px;
	right: 0;
	z-index: 10001;
	padding: 6px 0;
	border: 0;
	border-radius: 6px 0 0 6px;
	background: #333;
	color: #fff;
	font-size: 10px;
	line-height: 12px;
	writing-mode: vertical-rl;
}
.panel-handle[aria-expanded='true'] + .panel-body {
	display: block;
}
.panel h2 {
	margin: 20px 0 8px;
	font-size: 14px;
}
.panel p {
	margin: 8px 0;
	overflow-wrap: anywhere;
}
.panel small {
	display: block;
	color: light-dark(#5f6368, #9a9a9a);
}
.panel label {
	display: flex;
	align-items: center;
	gap: 8px;
	padding: 4px 0;
}
.panel-body button,
.panel .text {
	box-sizing: border-box;
	width: 100%;
	margin: 0 0 6px;
	padding: 8px 12px;
	border: 1px solid light-dark(#d5d8dc, #444);
	border-radius: 8px;
	background: none;
	font: inherit;
	text-align: left;
}
.panel-body button:hover {
	border-color: #4d9fe6;
	cursor: pointer;
}

@media (min-width: 800px) {
	.panel-handle[aria-expanded='true'] {
		display: none;
	}
	.panel-body {
		position: static;
		width: 320px;
		height: min(864px, 100dvh - 28px);
		border-radius: 16px;
		box-shadow: none;
	}
}
