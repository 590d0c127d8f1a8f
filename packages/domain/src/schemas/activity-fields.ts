/** How to format the `before` and `after` of a change. Either may be null, for "not set". */
export type ChangedValueKind =
  | "text"
  /** An array of people's names. */
  | "names"
  | "boolean"
  | "integer"
  /** A decimal string in the company's currency. */
  | "money"
  | "meters"
  | "seconds"
  | "minutes"
  | "instant"
  | "localDate"
  | "localTime"
  /** An array of ISO weekdays, "1" to "7". */
  | "weekdays"
  /** E.164. */
  | "phone"
  /** ISO 3166. */
  | "country"
  | "language"
  | "role"
  | "planStatus"
  | "timeEntryStatus"
  | "absenceKind"
  /** The log says that the field changed and holds neither value. */
  | "omitted";

/** Every field that an activity event can list as changed. */
export const CHANGED_FIELD_KINDS = {
  // Several entity types
  name: "text",
  phone: "phone",
  language: "language",

  // Company
  country: "country",
  currency: "text",
  timezone: "text",
  defaultLanguage: "language",
  breaksCountAsWork: "boolean",
  nightStartTime: "localTime",
  nightEndTime: "localTime",
  maxTravelMinutes: "minutes",
  planStatus: "planStatus",

  // Member
  firstName: "text",
  email: "text",
  role: "role",
  financeAccess: "boolean",
  weeklyLimitSeconds: "seconds",
  hourlyCost: "money",

  // Client
  contactEmail: "text",
  contactPhone: "phone",
  portalEnabled: "boolean",

  // Site
  client: "text",
  address: "text",
  geofenceMeters: "meters",
  pricePerVisit: "money",
  pin: "omitted",
  instructions: "omitted",
  accessNotes: "omitted",
  checklist: "omitted",
  photos: "omitted",

  // Shift
  site: "text",
  start: "instant",
  end: "instant",
  cleaners: "names",
  weekdays: "weekdays",
  untilDate: "localDate",
  intervalWeeks: "integer",

  // Time entry
  clockInAt: "instant",
  clockOutAt: "instant",
  status: "timeEntryStatus",
  breakSeconds: "seconds",

  // Absence
  absenceKind: "absenceKind",
  from: "localDate",
  to: "localDate",
} as const satisfies Record<string, ChangedValueKind>;

export type ChangedField = keyof typeof CHANGED_FIELD_KINDS;
