import { jest } from '@jest/globals';

jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React records a stack for each element that it makes, and Jest would have it a hundred deep.
Error.stackTraceLimit = 10;
