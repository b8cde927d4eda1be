import {
  type ComponentRef,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefCallback,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { ScrollContent } from '../screen';
import { CARD_GAP } from '../theme';
import type { FormStatus } from './use-form';

/** Leaves room above an error for its field and the field's label. */
const ERROR_TOP_INSET = 200;

type ViewHandle = ComponentRef<typeof View>;

const ErrorRefContext = createContext<RefCallback<ViewHandle> | null>(null);

/** Returns the `ref` that lets the surrounding form scroll to an error. */
export function useErrorRef(): RefCallback<ViewHandle> | null {
  return use(ErrorRefContext);
}

function measureTop(view: ViewHandle, ancestor: ViewHandle): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Scrolls to the first field error after each attempt to submit. */
export function FormScrollContent({
  form: { submitCount, isSubmitting },
  children,
}: PropsWithChildren<{ form: FormStatus }>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const errorViews = useRef(new Set<ViewHandle>());

  const registerErrorView = useCallback((view: ViewHandle) => {
    errorViews.current.add(view);
    return () => void errorViews.current.delete(view);
  }, []);

  useEffect(() => {
    const content = contentRef.current;
    if (isSubmitting || !content || errorViews.current.size === 0) return;
    const measurements = [...errorViews.current].map((view) => measureTop(view, content));
    void Promise.all(measurements).then((offsets) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - ERROR_TOP_INSET) }),
    );
  }, [submitCount, isSubmitting]);

  return (
    <ScrollContent ref={scrollViewRef}>
      <View ref={contentRef} style={styles.content}>
        <ErrorRefContext value={registerErrorView}>{children}</ErrorRefContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP } });
