/** A site's first reference photo, or a building icon if it has none. */
export function SiteThumbnail({ photoId }: { photoId: string | null | undefined }): ReactNode {
  return photoId ? <Photo photoId={photoId} style={styles.thumbnail} /> : <IconTile icon={Building2Icon} size={styles.thumbnail.width} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.md },
});
