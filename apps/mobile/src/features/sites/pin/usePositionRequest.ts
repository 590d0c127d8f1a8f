import { useMutation } from "@tanstack/react-query";
import type { Position } from "@tidyshift/domain/schemas/fields";
import { usePorts } from "../../../ports/ports";
import { getCurrentPosition } from "../../location/current-position";

const FAILURES_BY_ACCESS = {
  undetermined: "denied",
  denied: "denied",
  blocked: "denied",
  approximate: "approximate",
  services_off: "servicesOff",
} as const;

export interface PositionRequest {
  isLocating: boolean;
  failure: "denied" | "approximate" | "servicesOff" | "timeout" | null;
  requestPosition: () => void;
  /** Clears the failure and ignores a fix that is still on its way. */
  cancelRequest: () => void;
}

/** Asks for location access and one fix, on demand. */
export function usePositionRequest(
  onPosition: (position: Position) => void,
): PositionRequest {
  const ports = usePorts();
  const { mutate, reset, data, isPending, isError } = useMutation({
    async mutationFn() {
      const access = await ports.location.requestAccess();
      if (access !== "granted") {
        return FAILURES_BY_ACCESS[access];
      }
      return (await getCurrentPosition(ports)) ?? "timeout";
    },
  });
  const outcome = isError ? "timeout" : data;

  return {
    isLocating: isPending,
    failure: typeof outcome === "string" ? outcome : null,
    requestPosition: () =>
      mutate(undefined, {
        onSuccess(result) {
          if (typeof result !== "string") {
            onPosition(result);
          }
        },
      }),
    cancelRequest: reset,
  };
}
