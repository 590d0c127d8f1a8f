// For a route whose request carries a wrong code or token.
export const NOBODY = [];
// No caller of the test is an owner of the company.
export const OWNERS = [];
export const MANAGERS = ["manager"];
export const MEMBERS = [...MANAGERS, "cleaner"];
export const CLIENTS = ["client"];
export const COMPANY = [...MEMBERS, ...CLIENTS];
export const SIGNED_IN = [...COMPANY, "deactivated", "otherOwner"];
export const ALL_CALLERS = [...SIGNED_IN, "anonymous"];
