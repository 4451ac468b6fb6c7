<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<base href="/" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Quorate</title>
		<link rel="icon" href="data:," />
		<script type="module" src="/main.tsx"></script>
	</head>
	<body></body>
</html>
