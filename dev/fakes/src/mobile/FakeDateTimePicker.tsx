const FORMATS = {
  date: { label: "YYYY-MM-DD", schema: localDateSchema },
  time: { label: "HH:mm", schema: localTimeSchema },
};

/** Takes the value as typed text. */
export function FakeDateTimePicker({ mode, title, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const { label, schema } = FORMATS[mode];

  function confirmValue(): void {
    onClose();
    onChange(text);
  }

  return (
    <BottomSheet title={title} onClose={onClose} footer={<Button label={t("common.done")} isDisabled={!schema.safeParse(text).success} onPress={confirmValue} />}>
      <TextField label={label} value={text} onChangeText={setText} />
    </BottomSheet>
  );
}
