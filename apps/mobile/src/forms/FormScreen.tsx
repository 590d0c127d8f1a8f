import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { NavBar } from "../ui/NavBar";
import { Screen } from "../ui/Screen";
import { ScreenBody } from "../ui/ScreenBody";
import { StickyFooter } from "../ui/StickyFooter";
import { DiscardSheet } from "./DiscardSheet";

interface FormScreenProps {
  title: string;
  /** While true, leaving asks whether to discard the edits. */
  isDirty: boolean;
  /** The screen closes when this becomes true. */
  isDone: boolean;
  /** True if `children` is a virtualized list, which scrolls by itself. */
  isList?: boolean;
  navBarAction?: ReactNode;
  /** The submit button. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  isDirty,
  isDone,
  isList = false,
  navBarAction,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isDone, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  function discardEdits(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Screen>
      <NavBar
        title={title}
        isModal
        action={navBarAction}
        onBack={() => navigation.goBack()}
      />
      {isList ? children : <ScreenBody>{children}</ScreenBody>}
      <StickyFooter>{footer}</StickyFooter>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => discardEdits(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
