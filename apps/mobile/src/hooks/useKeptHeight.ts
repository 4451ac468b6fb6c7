import { useState } from 'react';
import type { ViewProps } from 'react-native';

/** For a row that loses its buttons: if it shrank, the next row's would come under the finger. */
export function useKeptHeight(hasButtons: boolean): Pick<ViewProps, 'style' | 'onLayout'> {
	const [minHeight, setMinHeight] = useState(0);
	return {
		style: !hasButtons && { minHeight },
		onLayout: ({ nativeEvent }) => hasButtons && setMinHeight(nativeEvent.layout.height),
	};
}
