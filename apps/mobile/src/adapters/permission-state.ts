import { PermissionStatus, type PermissionResponse } from "expo";
import type { PermissionState } from "../ports/permission-state";

export function toPermissionState({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionState {
  if (granted) {
    return "granted";
  }
  if (status === PermissionStatus.UNDETERMINED) {
    return "undetermined";
  }
  return canAskAgain ? "denied" : "blocked";
}
