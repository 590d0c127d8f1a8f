import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { DeviceSection } from "./panel/DeviceSection";
import { EmailSection } from "./panel/EmailSection";
import { LocationSection } from "./panel/LocationSection";
import { PermissionSection } from "./panel/PermissionSection";
import { PlanSection } from "./panel/PlanSection";
import { PushSection } from "./panel/PushSection";
import { UserSection } from "./panel/UserSection";
import type { PhoneControls } from "./phone-controls";
import { PHONE_READY_EVENT } from "./PhoneApp";
import { getApiUrl } from "./preview-settings";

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
      <iframe
        ref={frameRef}
        title="Phone"
        className="phone"
        src={`/?phone&api=${encodeURIComponent(getApiUrl())}`}
      />
      <aside className="panel">
        <h1>Tidyshift dev panel</h1>
        {phone && (
          <QueryClientProvider client={queryClient}>
            <UserSection phone={phone} />
            <DeviceSection phone={phone} />
            <LocationSection phone={phone} />
            <PermissionSection phone={phone} />
            <PlanSection phone={phone} />
            <PushSection phone={phone} />
            <EmailSection phone={phone} />
          </QueryClientProvider>
        )}
      </aside>
    </div>
  );
}
