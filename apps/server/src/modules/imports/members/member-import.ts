import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import {
  isFinanceField,
  type ImportRow,
} from "@tidyshift/domain/schemas/imports";
import type { Insertable } from "kysely";
import { randomUUID } from "node:crypto";
import { mapInBatches } from "../../../batches";
import type { Member } from "../../../db/schema.generated";
import type { Actor, RequestContext } from "../../../http/context";
import { lockCompanyEmails } from "../../companies/email-availability";
import { resolveFinanceAccess } from "../../members/member-permissions";
import { updateMember } from "../../members/members.service";
import { upsertRatesFromToday } from "../../rates/rates.repository";
import type { RowReader } from "../file/row-reader";
import { recordImportActivity } from "../import-activity";
import {
  describeAction,
  listChangedFields,
  rejectDuplicates,
  type ImportPlanner,
  type ParseOptions,
} from "../import-plan";
import {
  insertMembersWithDeferredInvites,
  listExistingMembers,
  listPortalEmails,
  type ExistingMember,
} from "./member-import.repository";
import { readMemberInput, type MemberInput } from "./member-inputs";

interface MemberPlan {
  id: string;
  name: string;
  input: MemberInput;
  /** Undefined unless the row changes today's cost. */
  newCost: string | undefined;
  preview: ImportRow;
}

/** Applies to rows that change something, so a manager can import a staff list that includes the owner. */
function checkAuthority(
  actor: Actor,
  { row, role = "cleaner" }: MemberInput,
  existing: ExistingMember | undefined,
): void {
  if (actor.role === "owner") {
    return;
  }
  if (existing && existing.role !== "cleaner") {
    row.reportError("email", "owner_required");
  } else if (role !== "cleaner") {
    row.reportError("role", "owner_required");
  }
}

function planMember(
  actor: Actor,
  input: MemberInput,
  existing: ExistingMember | undefined,
): MemberPlan {
  const { row } = input;
  const changedFields = listChangedFields([
    ["name", existing?.name, input.name],
    ["firstName", existing?.firstName, input.firstName],
    ["phone", existing?.phone, input.phone],
    ["role", existing?.role, input.role],
    ["hourlyCost", existing?.hourlyCost, input.hourlyCost],
  ]);

  if (!existing && row.getCell("name") === "") {
    row.reportError("name", "required");
  }
  if (existing?.role === "owner" && changedFields.includes("role")) {
    row.reportError("role", "owner_role_change");
  } else if (changedFields.length > 0) {
    checkAuthority(actor, input, existing);
  }

  const name = input.name ?? existing?.name ?? "";
  return {
    id: existing?.id ?? randomUUID(),
    name,
    input,
    newCost: changedFields.includes("hourlyCost")
      ? input.hourlyCost
      : undefined,
    preview: {
      row: row.rowNumber,
      ...describeAction(!existing, changedFields),
      name,
      details: [input.email],
      role: input.role ?? existing?.role ?? "cleaner",
    },
  };
}

function toNewMember(
  { company, now }: RequestContext,
  { id, name, input }: MemberPlan,
): Insertable<Member> {
  const {
    email,
    phone = null,
    role = "cleaner",
    firstName = getDefaultFirstName(name),
  } = input;
  return {
    id,
    name,
    firstName,
    email,
    phone,
    role,
    financeAccess: resolveFinanceAccess(role),
    language: company.defaultLanguage,
    createdAt: now,
  };
}

async function saveMembers(
  context: RequestContext,
  plans: MemberPlan[],
): Promise<void> {
  const creations = plans.filter(({ preview }) => preview.action === "create");
  const updates = plans.filter(
    ({ preview }) => !preview.changedFields.every(isFinanceField),
  );
  const costs = plans.flatMap(({ id, name, newCost }) =>
    newCost === undefined ? [] : { id, name, amount: newCost },
  );

  await insertMembersWithDeferredInvites(
    context,
    creations.map((plan) => toNewMember(context, plan)),
  );
  await recordImportActivity(context, "member.created", creations);

  // Each update has its own activity event, because it can change what the member may do.
  for (const { id, input } of updates) {
    const { name, firstName, phone, role } = input;
    await updateMember(context, id, { name, firstName, phone, role });
  }

  await upsertRatesFromToday(context, "memberCost", costs);
  await recordImportActivity(context, "member.cost_changed", costs);
}

export async function prepareMemberImport(
  rows: RowReader[],
  options: ParseOptions,
): Promise<ImportPlanner> {
  const inputs = rejectDuplicates(
    await mapInBatches(rows, (row) => readMemberInput(row, options)),
    "email",
    ({ email }) => email,
  );

  return async (context) => {
    await lockCompanyEmails(context);
    const members = await listExistingMembers(context);
    const membersByEmail = new Map(
      members.map((member) => [member.email, member]),
    );
    const portalEmails = new Set(await listPortalEmails(context.transaction));

    const plans = await mapInBatches(inputs, (input) => {
      if (portalEmails.has(input.email)) {
        input.row.reportError("email", "email_in_use");
      }
      return planMember(context.actor, input, membersByEmail.get(input.email));
    });
    return {
      rows: plans.map(({ preview }) => preview),
      save: () => saveMembers(context, plans),
    };
  };
}
