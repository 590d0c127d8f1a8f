import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from "react";
import { View, type ViewProps } from "react-native";

/** Scrolls the enclosing scroll view so that `element` is visible. */
export const ScrollIntoViewContext = createContext<
  ((element: View) => void) | null
>(null);

/** A View that scrolls into the visible part of its ScreenBody or BottomSheet when it mounts. */
export function ScrollIntoView(props: ViewProps): ReactNode {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const elementRef = useRef<View>(null);
  useEffect(() => {
    if (elementRef.current) {
      scrollIntoView?.(elementRef.current);
    }
  }, [scrollIntoView]);
  return <View ref={elementRef} collapsable={false} {...props} />;
}
