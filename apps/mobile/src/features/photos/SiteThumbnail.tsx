import Building2Icon from "lucide-react-native/icons/building-2";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "../../ui/IconTile";
import { radii } from "../../ui/tokens";
import { Photo } from "./Photo";

/** A site's first reference photo, or a building icon if it has none. */
export function SiteThumbnail({
  photoId,
}: {
  photoId: string | null | undefined;
}): ReactNode {
  return photoId ? (
    <Photo photoId={photoId} style={styles.thumbnail} />
  ) : (
    <IconTile icon={Building2Icon} size={styles.thumbnail.width} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.md },
});
