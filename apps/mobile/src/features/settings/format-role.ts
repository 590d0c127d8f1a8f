import type { Role } from "@tidyshift/domain/schemas/account";
import type { TFunction } from "i18next";

export function formatRole(t: TFunction, role: Role): string {
  return role === "client" ? t("clients.client") : t(`team.roles.${role}`);
}
