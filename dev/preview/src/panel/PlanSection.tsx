import { useQuery } from "@tanstack/react-query";
import type { Company } from "@tidyshift/domain/schemas/companies";
import { planStatusSchema } from "@tidyshift/domain/schemas/plan";
import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { callDevRoute } from "./dev-api";

interface BillingState {
  isAvailable: boolean;
  companies: Pick<Company, "id" | "name" | "planStatus">[];
}

export function PlanSection({ phone }: { phone: PhoneControls }): ReactNode {
  const { data: billing, refetch } = useQuery({
    queryKey: ["billing"],
    queryFn: () => callDevRoute<BillingState>("billing"),
    refetchInterval: 5000,
    networkMode: "always",
  });

  async function changeBilling(path: string, body: object): Promise<void> {
    await callDevRoute(`billing/${path}`, body);
    await refetch();
    // A restart refetches even the data that the app still considers fresh.
    phone.restartApp();
  }

  return (
    billing && (
      <section>
        <h2>Plan</h2>
        <div className="controls">
          {billing.companies.map(({ id, name, planStatus }) => (
            <label key={id}>
              {name}
              <select
                value={planStatus}
                onChange={({ target }) =>
                  void changeBilling("status", {
                    companyId: id,
                    status: target.value,
                  })
                }
              >
                {planStatusSchema.options.map((status) => (
                  <option key={status}>{status}</option>
                ))}
              </select>
            </label>
          ))}
          <label>
            <input
              type="checkbox"
              checked={!billing.isAvailable}
              onChange={({ target }) =>
                void changeBilling("availability", {
                  isAvailable: !target.checked,
                })
              }
            />
            Billing outage
          </label>
        </div>
      </section>
    )
  );
}
