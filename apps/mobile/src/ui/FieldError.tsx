export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite">
      <IconText icon={CircleAlertIcon} color="danger">{message}</IconText>
    </View>
  );
}
