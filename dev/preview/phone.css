@font-face {
	font-family: FontAwesome6Free-Solid;
	src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

:root {
	color-scheme: light dark;
}
body {
	margin: 0;
	overflow: hidden;
}
* {
	scrollbar-width: none;
}

.stage {
	display: flex;
	height: 100dvh;
}
.phone {
	display: flex;
	flex: 1;
	flex-direction: column;
	min-width: 0;
	overflow: hidden;
}
.phone iframe {
	flex: 1;
	border: 0;
}

/* On a phone a multiline field grows with its text, and fields draw their own focus. */
textarea {
	field-sizing: content;
}
input,
textarea {
	outline: none;
}

/* Stands in for the system's text size. Icons, the badge and the room code opt out of it on a phone. */
.large-text
	:is([dir='auto'], input, textarea):not(
		[style*='FontAwesome'],
		[role='tab'] > :nth-child(3),
		[data-testid='room-code']
	) {
	zoom: 2;
}

@media (min-width: 800px) {
	.stage {
		align-items: center;
		justify-content: center;
		gap: 32px;
		background: light-dark(#dfe3e8, #26282b);
	}
	.phone {
		flex: 0 0 390px;
		height: min(844px, 100dvh - 48px);
		border: 10px solid #111;
		border-radius: 32px;
	}
}
