import { useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { FormErrors } from './values/form-values';

const MARGIN = 48;
// An error stands under its field, so of a long one only the end is shown.
const MAX_SHOWN_HEIGHT = 120;

/** Makes the `ref` for the view that shows a field's error. */
export type Anchor = (field: string) => (view: View | null) => void;

interface ErrorAnchors {
	readonly scroll: RefObject<ScrollView | null>;
	readonly content: RefObject<View | null>;
	readonly anchor: Anchor;
}

/** Scrolls to the topmost error each time `refusals` goes up. */
export function useErrorAnchors(errors: FormErrors, refusals: number): ErrorAnchors {
	const scroll = useRef<ScrollView>(null);
	const content = useRef<View>(null);
	const views = useRef(new Map<string, View | null>());

	const showFirstError = useEffectEvent(() => {
		let topmost = Infinity;
		for (const field of Object.keys(errors)) {
			if (!content.current) return;
			views.current.get(field)?.measureLayout(content.current, (_left, top, _width, height) => {
				topmost = Math.min(topmost, top + Math.max(0, height - MAX_SHOWN_HEIGHT));
				scroll.current?.scrollTo({ y: Math.max(0, topmost - MARGIN) });
			});
		}
	});
	useEffect(() => showFirstError(), [refusals]);

	const anchor = useCallback<Anchor>((field) => (view) => void views.current.set(field, view), []);
	return { scroll, content, anchor };
}
