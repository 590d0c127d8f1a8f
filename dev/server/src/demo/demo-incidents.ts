import type { CreateDamageReportInput } from "@tidyshift/domain/schemas/damage-reports";
import type { RateVisitInput } from "@tidyshift/domain/schemas/proof-of-service";
import { DEMO_SITES, type DemoSite } from "./demo-sites";

export interface DemoDamage extends Pick<
  CreateDamageReportInput,
  "description" | "severity"
> {
  photoNames: string[];
  isResolved: boolean;
}

/** How a visit differs from an ordinary one. It concerns the shift's first cleaner. */
export interface Incident {
  clockInDelayMinutes?: number;
  /** Makes the clock-in an offline one from outside the geofence. */
  outsideFenceReason?: string;
  isClockOutMissing?: boolean;
  /** Makes the owner correct the clock-out. */
  editReason?: string;
  isReviewed?: boolean;
  finishNote?: string;
  damage?: DemoDamage;
  rating?: RateVisitInput;
}

interface SiteIncident extends Incident {
  site: DemoSite;
  /** Counts back through the site's finished visits; 0 is the latest. */
  visitIndex: number;
}

const { iskra, lumen, orbit, sava, vita } = DEMO_SITES;

export const DEMO_INCIDENTS: SiteIncident[] = [
  {
    site: vita,
    visitIndex: 0,
    outsideFenceReason: "Collecting the new key from the office.",
  },
  { site: iskra, visitIndex: 0, clockInDelayMinutes: 22 },
  { site: iskra, visitIndex: 1, isClockOutMissing: true },
  {
    site: iskra,
    visitIndex: 2,
    isClockOutMissing: true,
    editReason: "Forgot to clock out. Confirmed by the school’s caretaker.",
  },
  { site: orbit, visitIndex: 8, clockInDelayMinutes: 18, isReviewed: true },
  {
    site: lumen,
    visitIndex: 0,
    finishNote: "Dishwasher tablets are running low.",
    damage: {
      description:
        "Cracked glass panel. Meeting room 2, already like this when we arrived.",
      severity: "medium",
      photoNames: ["damage-glass", "damage-glass-detail"],
      isResolved: false,
    },
  },
  {
    site: lumen,
    visitIndex: 1,
    rating: { stars: 5, comment: "The kitchen looks great, thank you." },
  },
  {
    site: lumen,
    visitIndex: 4,
    editReason: "Stayed to clear up after the client’s event.",
    rating: { stars: 5 },
  },
  {
    site: sava,
    visitIndex: 2,
    rating: { stars: 4, comment: "Please also empty the bin by the gate." },
  },
  {
    site: sava,
    visitIndex: 4,
    damage: {
      description: "Dripping tap. Left basin in the staff washroom.",
      severity: "low",
      photoNames: ["room-washroom"],
      isResolved: true,
    },
  },
];
