/** Crockford's base 32, which omits the letters that are misread as digits. */
export const INVITE_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const INVITE_CODE_LENGTH = 16;

/** Accepts a code in any letter case, with any separators, or a whole pasted invite link. */
export function normalizeInviteCode(text: string): string {
  const code = /invite\/([^/?#\s]+)/i.exec(text)?.[1] ?? text;
  return code
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** Groups a normalized code in fours, for reading and typing. */
export function formatInviteCode(inviteCode: string): string {
  return inviteCode.replace(/(.{4})(?=.)/g, "$1-");
}
