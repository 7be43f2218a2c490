import { createContext, use, useEffect, useRef, useState } from "react";
import type { ReactNode, RefObject } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { SPACE } from "@/constants/tokens";
import { useReducedMotion } from "./useReducedMotion";

interface FormErrors {
  /** Scrolls to an error, and remembers it until the function that is returned is called. */
  add?: (error: RefObject<View | null>) => () => void;
  showFirst?: () => void;
}

export const FormErrorsContext = createContext<FormErrors>({});

/** The ref for a view that shows `error`, which its page or sheet then scrolls into view. */
export function useErrorInView(error: string | undefined): RefObject<View | null> {
  const view = useRef<View>(null);
  const { add } = use(FormErrorsContext);
  useEffect(() => (error ? add?.(view) : undefined), [add, error]);
  return view;
}

function createErrorScroller(animated: boolean) {
  const errors = new Set<RefObject<View | null>>();
  const due = new Set<RefObject<View | null>>();
  let scroll: ScrollView | null = null;
  let offset = 0;
  let height = 0;

  async function scrollToFirstDue() {
    const views = [...due].flatMap((error) => (errors.has(error) && error.current) || []);
    due.clear();
    // The types leave out `getInnerViewRef`.
    const content = (scroll as { getInnerViewRef?: () => View } | null)?.getInnerViewRef?.();
    if (!content) return;
    const measure = (view: View) =>
      new Promise<{ top: number; bottom: number }>((resolve) =>
        view.measureLayout(content, (_x, y, _width, tall) =>
          resolve({ top: y - SPACE.md, bottom: y + tall + SPACE.md })
        )
      );
    const [first] = (await Promise.all(views.map(measure))).sort((a, b) => a.top - b.top);
    if (!first) return;
    // The error is below its field, so of a field too tall to fit, the end is shown.
    const y = Math.max(0, first.bottom - height, Math.min(offset, first.top));
    if (y !== offset) scroll?.scrollTo({ y, animated });
  }

  function show(error: RefObject<View | null>) {
    if (due.size === 0) requestAnimationFrame(() => void scrollToFirstDue());
    due.add(error);
  }

  const showFirst = () => errors.forEach(show);
  const scrollProps: ScrollViewProps = {
    onScroll: (event) => void (offset = event.nativeEvent.contentOffset.y),
    onLayout: (event) => void (height = event.nativeEvent.layout.height)
  };
  const add: FormErrors["add"] = (error) => {
    errors.add(error);
    show(error);
    return () => void errors.delete(error);
  };
  const attach = (view: ScrollView | null) => void (scroll = view);
  return { attach, scrollProps, inBody: { add, showFirst }, inFooter: { showFirst } };
}

/**
 * The body of a page or sheet. It scrolls to an error when that appears, and again whenever the
 * main button is pressed.
 */
export function FormScroll({ footer, children, ...rest }: ScrollViewProps & { footer: ReactNode }) {
  const animated = !useReducedMotion();
  const [{ attach, scrollProps, inBody, inFooter }] = useState(() => createErrorScroller(animated));

  return (
    <>
      <ScrollView
        ref={attach}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...scrollProps}
        {...rest}
      >
        <FormErrorsContext value={inBody}>{children}</FormErrorsContext>
      </ScrollView>
      <FormErrorsContext value={inFooter}>{footer}</FormErrorsContext>
    </>
  );
}
