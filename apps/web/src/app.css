/* What the app needs of any page that it is drawn in. */
:root {
	color-scheme: light dark;
	/* Pulling a ballot down would otherwise reload it. */
	overscroll-behavior-y: none;
	-webkit-tap-highlight-color: transparent;
}
body {
	margin: 0;
	overflow: hidden;
}

/* On a phone a multiline field grows with its text, and fields draw their own focus. */
textarea {
	field-sizing: content;
}
input,
textarea {
	outline: none;
}

.announcements {
	position: fixed;
	width: 1px;
	height: 1px;
	overflow: hidden;
	clip-path: inset(50%);
}
