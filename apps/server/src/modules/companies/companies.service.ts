import { randomUUID } from "node:crypto";
import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import { findTimezoneCountry } from "@tidyshift/domain/rules/regions";
import type {
  Company,
  CreateCompanyInput,
  UpdateCompanyInput,
} from "@tidyshift/domain/schemas/companies";
import { TRIAL_DAYS, type PlanStatus } from "@tidyshift/domain/schemas/plan";
import { lockKey } from "../../db/locks";
import { createFieldError } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext, UserContext } from "../../http/context";
import { parsePhoneField } from "../../http/phone-field";
import { loadRequestContext } from "../../http/request-context";
import {
  listChanges,
  recordActivityEvent,
  recordChanges,
} from "../activity/activity-events.service";
import { insertMember } from "../members/members.repository";
import { toCompany } from "./companies.mapper";
import {
  insertCompany,
  lockCompany,
  updateCompanyRow,
} from "./companies.repository";
import { findCompanyAccess } from "./company-access.repository";
import { requireKnownTimezone } from "./timezone-check";

const LOGGED_FIELDS = [
  "name",
  "phone",
  "country",
  "currency",
  "timezone",
  "defaultLanguage",
  "breaksCountAsWork",
  "nightStartTime",
  "nightEndTime",
  "maxTravelMinutes",
] as const;

export async function createCompany(
  userContext: Omit<UserContext, "sessionId">,
  input: CreateCompanyInput,
  planStatus: PlanStatus = "active",
): Promise<Company> {
  const { transaction, now, user } = userContext;

  await lockKey(transaction, input.id);
  const existingAccess = await findCompanyAccess(
    transaction,
    input.id,
    user.id,
  );
  if (
    existingAccess?.actor.role === "owner" &&
    existingAccess.actor.deactivatedAt === null
  ) {
    return toCompany(existingAccess.company);
  }

  await requireKnownTimezone(transaction, input.timezone);
  const company = await insertCompany(transaction, {
    id: input.id,
    name: input.name,
    currency: input.currency,
    timezone: input.timezone,
    country: findTimezoneCountry(input.timezone) ?? input.deviceCountry,
    defaultLanguage: input.defaultLanguage,
    planStatus,
    trialEndsAt: addSeconds(now, TRIAL_DAYS * DAY_SECONDS),
    createdAt: now,
  });
  const ownerName = input.ownerName ?? user.email.replace(/@.*$/, "");
  await insertMember(transaction, {
    id: randomUUID(),
    companyId: company.id,
    authUserId: user.id,
    name: ownerName,
    firstName: getDefaultFirstName(ownerName),
    email: user.email,
    role: "owner",
    financeAccess: true,
    language: user.language,
    createdAt: now,
    joinedAt: now,
  });

  const context = await loadRequestContext(userContext, company.id);
  await recordActivityEvent(context, {
    action: "company.created",
    entityId: company.id,
    details: { name: company.name },
  });
  return toCompany(company);
}

/** A new currency converts no amount, and a new time zone moves no shift. */
export async function updateCompany(
  context: RequestContext,
  input: UpdateCompanyInput,
): Promise<Company> {
  const { transaction, actor } = context;
  requireRole(actor, ["owner"]);
  if (input.timezone !== undefined) {
    await requireKnownTimezone(transaction, input.timezone);
  }

  const company = toCompany(await lockCompany(transaction, context.company.id));
  const country = input.country ?? company.country;
  const updatedCompany = toCompany(
    await updateCompanyRow(transaction, company.id, {
      ...input,
      phone:
        input.phone === undefined
          ? company.phone
          : parsePhoneField("phone", input.phone, country),
    }),
  );
  if (updatedCompany.nightStartTime === updatedCompany.nightEndTime) {
    throw createFieldError("nightEndTime", "end_not_after_start");
  }

  await recordChanges(
    context,
    "company.updated",
    updatedCompany,
    listChanges(company, updatedCompany, LOGGED_FIELDS),
  );
  return updatedCompany;
}
