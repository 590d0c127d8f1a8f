import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { IconText } from "./IconText";
import { ScrollIntoView } from "./ScrollIntoView";

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  // aria-live has no effect on iOS.
  useEffect(() => {
    if (message !== undefined && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <ScrollIntoView key={message} role="alert" aria-live="polite">
      <IconText icon={CircleAlertIcon} color="danger">
        {message}
      </IconText>
    </ScrollIntoView>
  );
}
