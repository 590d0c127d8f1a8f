import { DEFAULT_LANGUAGE } from "@tidyshift/domain/languages";
import { addSeconds, HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import type { UserContext } from "@tidyshift/server/http/context";
import { loadRequestContext } from "@tidyshift/server/http/request-context";
import { findOrCreateUser } from "@tidyshift/server/modules/account/account.repository";
import { createClient } from "@tidyshift/server/modules/clients/clients.service";
import {
  createCompany,
  updateCompany,
} from "@tidyshift/server/modules/companies/companies.service";
import { lockInvitesOfEmail } from "@tidyshift/server/modules/invites/invites.repository";
import { joinCompany } from "@tidyshift/server/modules/invites/join-company.service";
import {
  createMember,
  updateMember,
} from "@tidyshift/server/modules/members/members.service";
import {
  createSite,
  updateSite,
} from "@tidyshift/server/modules/sites/sites.service";
import { sql } from "kysely";
import { DEMO_CLIENTS, DEMO_MEMBERS } from "./demo-people";
import { DEMO_SITES } from "./demo-sites";
import {
  DEMO_COMPANY_ID,
  getRecordId,
  getRequestContext,
  type SeedContext,
  type SeedStep,
  uploadPhotos,
} from "./seed-context";

export const DEMO_TIMEZONE = "Europe/Zagreb";

/** Creates the user, lets `gainAccess` link them to the company, and stores their request context. */
async function registerUser(
  { transaction, clock, contextsByEmail }: SeedContext,
  email: string,
  gainAccess: (userContext: Omit<UserContext, "sessionId">) => Promise<unknown>,
): Promise<void> {
  // Earlier steps leave the transaction in the company's scope, whose role cannot create users.
  await sql`SET LOCAL ROLE NONE`.execute(transaction);
  const now = clock.now();
  const user = await findOrCreateUser(transaction, {
    email,
    language: DEFAULT_LANGUAGE,
    createdAt: now,
  });
  const userContext = { transaction, now, user };
  await gainAccess(userContext);
  contextsByEmail.set(
    email,
    await loadRequestContext(userContext, DEMO_COMPANY_ID),
  );
}

function acceptInvites(seed: SeedContext, email: string): Promise<void> {
  return registerUser(seed, email, async (userContext) => {
    for (const invite of await lockInvitesOfEmail(seed.transaction, email)) {
      await joinCompany(userContext, invite);
    }
  });
}

/** Creates the company with its members, clients and sites. */
export async function seedDirectory(seed: SeedContext): Promise<void> {
  await registerUser(seed, DEMO_USERS.owner.email, (userContext) =>
    createCompany(userContext, {
      id: DEMO_COMPANY_ID,
      name: "Blistavo d.o.o.",
      currency: "EUR",
      timezone: DEMO_TIMEZONE,
      defaultLanguage: DEFAULT_LANGUAGE,
      ownerName: DEMO_USERS.owner.name,
    }),
  );
  const context = getRequestContext(seed, DEMO_USERS.owner.email);
  await updateCompany(context, { phone: "+385 1 555 0140" });

  for (const member of Object.values(DEMO_MEMBERS)) {
    await createMember(context, { id: getRecordId(seed, member), ...member });
    await acceptInvites(seed, member.email);
  }
  for (const client of Object.values(DEMO_CLIENTS)) {
    await createClient(context, { id: getRecordId(seed, client), ...client });
    if (client.portalEnabled) {
      await acceptInvites(seed, client.contactEmail);
    }
  }
  for (const site of Object.values(DEMO_SITES)) {
    await createSite(context, {
      id: getRecordId(seed, site),
      clientId: getRecordId(seed, site.client),
      name: site.name,
      address: site.address.label,
      lat: site.address.lat,
      lng: site.address.lng,
      pricePerVisit: site.pricePerVisit,
      instructions: site.instructions,
      accessNotes: site.accessNotes,
      photoIds: await uploadPhotos(seed, context, site.photoNames),
    });
  }
}

/** The sites get their checklists at `proofStartTime`. The later edits give the activity log recent changes. */
export function planDirectoryEdits(
  seed: SeedContext,
  proofStartTime: Date,
  now: Date,
): SeedStep[] {
  const checklistSteps = Object.values(DEMO_SITES).map((site): SeedStep => ({
    at: proofStartTime,
    email: DEMO_USERS.manager.email,
    run: (context) =>
      updateSite(context, getRecordId(seed, site), {
        checklist: site.checklist,
      }),
  }));
  return [
    ...checklistSteps,
    {
      at: addSeconds(now, -20 * HOUR_SECONDS),
      email: DEMO_USERS.manager.email,
      run: (context) =>
        updateSite(context, getRecordId(seed, DEMO_SITES.sava), {
          geofenceMeters: 250,
        }),
    },
    {
      at: addSeconds(now, -HOUR_SECONDS),
      email: DEMO_USERS.owner.email,
      run: (context) =>
        updateMember(context, getRecordId(seed, DEMO_MEMBERS.davor), {
          financeAccess: true,
        }),
    },
  ];
}
