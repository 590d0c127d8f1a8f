import { useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  useCallback,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { useRequiredContext } from "../useRequiredContext";

/** Sets the number of ToastClearance elements on the focused screen. */
export const ToastClearanceContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Raises the toasts over a control that sits above the tab bar, while the caller's screen is focused. */
export function ToastClearance(): ReactNode {
  const setClearanceCount = useRequiredContext(
    ToastClearanceContext,
    "ToastProvider",
  );
  useFocusEffect(
    useCallback(() => {
      setClearanceCount((count) => count + 1);
      return () => setClearanceCount((count) => count - 1);
    }, [setClearanceCount]),
  );
  return null;
}
