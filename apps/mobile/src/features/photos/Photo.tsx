import { useQuery } from "@tanstack/react-query";
import type { PhotoSize } from "@tidyshift/domain/schemas/photos";
import { Image } from "expo-image";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSession } from "../../auth/auth-context";
import { useMembership } from "../../auth/membership-context";
import { usePorts } from "../../ports/ports";
import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme";
import { loadPhoto } from "./photo-transfer";

interface PhotoProps {
  photoId: string;
  size?: PhotoSize;
  contentFit?: "cover" | "contain";
  /** Sets the dimensions and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** Shows a photo of the company, from the phone's files if it is there and otherwise from the server. */
export function Photo({
  photoId,
  size = "thumbnail",
  contentFit = "cover",
  style,
}: PhotoProps): ReactNode {
  const styles = useStyles();
  const ports = usePorts();
  const session = useSession();
  const { companyId } = useMembership();
  const {
    data: uri,
    isError,
    isPaused,
  } = useQuery({
    queryKey: ["photo", photoId, size],
    queryFn: () => loadPhoto(ports, session, { companyId, photoId }, size),
    networkMode: "offlineFirst",
    // The system may delete the file, so its URI is looked up again on each mount.
    gcTime: 0,
    meta: { persistence: "never" },
  });

  return (
    <View
      style={[
        styles.frame,
        contentFit === "cover" && styles.placeholder,
        style,
      ]}
    >
      {uri === undefined && (isError || isPaused) && (
        <Icon icon={ImageOffIcon} />
      )}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          contentFit={contentFit}
          cachePolicy="memory"
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  placeholder: { backgroundColor: colors.surfaceMuted },
}));
