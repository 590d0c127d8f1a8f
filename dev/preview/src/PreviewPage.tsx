import { QueryClientProvider } from "@tanstack/react-query";

export function PreviewPage(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneControls>();
  const [queryClient] = useState(() => new QueryClient());

  useEffect(() => {
    function connectPhone(): void {
      setPhone(frameRef.current?.contentWindow?.phone);
    }
    window.addEventListener(PHONE_READY_EVENT, connectPhone);
    return () => window.removeEventListener(PHONE_READY_EVENT, connectPhone);
  }, []);

  return (
    <div className="preview">
      <iframe ref={frameRef} title="Phone" className="phone" src={`/?phone&api=${encodeURIComponent(getApiUrl())}`} />
      <aside className="panel">
        <h1>Tidyshift dev panel</h1>
        {phone && (
          <QueryClientProvider client={queryClient}>
            <UserSection phone={phone} />
            <DeviceSection phone={phone} />
            <LocationSection phone={phone} />
            <EmailSection phone={phone} />
          </QueryClientProvider>
        )}
      </aside>
    </div>
  );
}
