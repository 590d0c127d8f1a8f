const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export const PHONE_READY_EVENT = "phoneready";

export function PhoneApp(): ReactNode {
  const [phone] = useState(createPhoneControls);
  const launchCount = useObservableValue(phone.launchCount);

  useEffect(() => {
    window.phone = phone;
    window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
  }, [phone]);

  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <App key={launchCount} ports={phone.device} />
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </SafeAreaInsetsContext>
  );
}
