@import '../../apps/web/src/app.css';

@font-face {
	font-family: FontAwesome6Free-Solid;
	src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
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

.whole-window .phone {
	flex: 1;
	height: 100%;
	border: 0;
	border-radius: 0;
}
.whole-window .panel {
	display: none;
}
