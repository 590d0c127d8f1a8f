import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconText } from "./IconText";

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite">
      <IconText icon={CircleAlertIcon} color="danger">
        {message}
      </IconText>
    </View>
  );
}
