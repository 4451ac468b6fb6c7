<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<base href="/" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
		/>
		<meta name="robots" content="noindex" />
		<title>Quorate</title>
		<link rel="icon" href="/src/mark.svg" />
		<link rel="stylesheet" href="/src/page.css" />
		<script type="module" src="/src/main.tsx"></script>
	</head>
	<body>
		<main id="app"><div id="notice"></div></main>
	</body>
</html>
