import { randomUUID } from "node:crypto";
import {
  addSeconds,
  DAY_SECONDS,
  getSecondsBetween,
  HOUR_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { RateVisitInput } from "@tidyshift/domain/schemas/proof-of-service";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import { createDamageReport } from "@tidyshift/server/modules/damage-reports/create-damage-report.service";
import { setDamageStatus } from "@tidyshift/server/modules/damage-reports/damage-reports.service";
import { recordChecklistEvent } from "@tidyshift/server/modules/proof-of-service/checklists.service";
import { addFinishPhoto } from "@tidyshift/server/modules/proof-of-service/finish-photos.service";
import { rateVisit } from "@tidyshift/server/modules/proof-of-service/ratings.service";
import {
  DEMO_INCIDENTS,
  type DemoDamage,
  type Incident,
} from "./demo-incidents";
import {
  getRecordId,
  type SeedContext,
  type SeedStep,
  uploadPhotos,
} from "./seed-context";
import type { DemoShift } from "./seed-series";
import {
  buildTimestamps,
  generateSitePosition,
  planTimeEntry,
} from "./time-entry-steps";

/** `fraction` is 0 at the shift's start and 1 at its end. */
function interpolateTime({ start, end }: DemoShift, fraction: number): Date {
  return addSeconds(
    start,
    Math.round(getSecondsBetween(start, end) * fraction),
  );
}

function planProofOfService(seed: SeedContext, shift: DemoShift): SeedStep[] {
  const { checklist, finishPhotoNames = [] } = shift.site;
  const [{ email }] = shift.cleaners;
  const checklistSteps = checklist.map((label, index): SeedStep => ({
    at: interpolateTime(shift, (index + 1) / (checklist.length + 1)),
    email,
    run: (context) =>
      recordChecklistEvent(context, shift.id, {
        ...buildTimestamps(context.now),
        id: randomUUID(),
        label,
        isDone: true,
      }),
  }));
  const photoStep: SeedStep = {
    at: interpolateTime(shift, 0.9),
    email,
    async run(context) {
      for (const photoId of await uploadPhotos(
        seed,
        context,
        finishPhotoNames,
      )) {
        await addFinishPhoto(
          context,
          shift.id,
          photoId,
          buildTimestamps(context.now),
        );
      }
    },
  };
  return [...checklistSteps, photoStep];
}

function planDamageReport(
  seed: SeedContext,
  shift: DemoShift,
  { description, severity, photoNames, isResolved }: DemoDamage,
): SeedStep[] {
  const id = randomUUID();
  const reportStep: SeedStep = {
    at: interpolateTime(shift, 0.26),
    email: shift.cleaners[0].email,
    run: async (context) =>
      createDamageReport(context, {
        id,
        siteId: getRecordId(seed, shift.site),
        shiftId: shift.id,
        photoIds: await uploadPhotos(seed, context, photoNames),
        description,
        severity,
        position: generateSitePosition(shift.site),
        occurredAt: context.now.toISOString(),
      }),
  };
  const resolveStep: SeedStep = {
    at: addSeconds(shift.end, DAY_SECONDS),
    email: DEMO_USERS.manager.email,
    run: (context) => setDamageStatus(context, id, "resolved"),
  };
  return isResolved ? [reportStep, resolveStep] : [reportStep];
}

function planRating(shift: DemoShift, rating: RateVisitInput): SeedStep {
  return {
    at: addSeconds(shift.end, HOUR_SECONDS),
    email: shift.site.client.contactEmail,
    run: (context) => rateVisit(context, shift.id, rating),
  };
}

/** Omits an incident whose visit lies before the start of the history. */
function mapIncidentsByShift(
  shifts: DemoShift[],
  now: Date,
): Map<DemoShift, Incident> {
  const latestFirst = shifts
    .filter(({ end }) => end <= now)
    .sort((first, second) => getSecondsBetween(first.start, second.start));
  return new Map(
    DEMO_INCIDENTS.flatMap((incident) => {
      const shift = latestFirst.filter(({ site }) => site === incident.site)[
        incident.visitIndex
      ];
      return shift ? [[shift, incident]] : [];
    }),
  );
}

/** Plans the work on `shifts`. Those from `proofStartTime` on get checklist events and finish photos. */
export function planVisits(
  seed: SeedContext,
  shifts: DemoShift[],
  proofStartTime: Date,
  now: Date,
): SeedStep[] {
  const incidentsByShift = mapIncidentsByShift(shifts, now);
  return shifts.flatMap((shift) => {
    const incident = incidentsByShift.get(shift) ?? {};
    return [
      ...shift.cleaners.flatMap(({ email }, index) =>
        planTimeEntry(shift, email, index === 0 ? incident : {}),
      ),
      ...(shift.start >= proofStartTime ? planProofOfService(seed, shift) : []),
      ...(incident.damage
        ? planDamageReport(seed, shift, incident.damage)
        : []),
      ...(incident.rating ? [planRating(shift, incident.rating)] : []),
    ];
  });
}
