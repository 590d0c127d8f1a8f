/** "denied" can be asked for again; "blocked" can be changed only in the system settings. */
export type PermissionState = "granted" | "undetermined" | "denied" | "blocked";
