@import '../generated/palette.css';
@import './app.css';
@import './notice.css';

@font-face {
	font-family: FontAwesome6Free-Solid;
	src: url('../generated/icons.woff2');
}

:root {
	background: var(--mutedTint);
}
* {
	scrollbar-width: thin;
}

/* Sheets are drawn beside the app, so the body is the column that contains both. */
body {
	max-width: 520px;
	height: 100dvh;
	margin: auto;
	contain: layout paint;
	background: var(--page);
	box-shadow: 0 0 0 1px var(--line);
}
body:has([aria-modal='true']) {
	box-shadow: 0 0 0 50vw var(--scrim);
}
.whole-window body {
	max-width: none;
}

#app {
	display: flex;
	flex-direction: column;
	height: 100%;
}
