export function listEmailsTo(server, address) {
  return server.mailer.sentEmails.filter(({ to }) => to === address);
}

export function readSignInCode(server, address) {
  const codes = listEmailsTo(server, address).map(
    ({ subject }) => /^\d{6}/.exec(subject)?.[0],
  );
  return codes.findLast(Boolean);
}

/** Delivers the queued emails first. */
export async function readInviteCode(server, address) {
  await server.runJobs();
  const inviteCodes = listEmailsTo(server, address).map(
    ({ text }) => /\/invite\/(\S+)/.exec(text)?.[1],
  );
  return inviteCodes.findLast(Boolean);
}

/** Delivers the queued emails first. */
export async function listFinishEmails(server, client) {
  await server.runJobs();
  return listEmailsTo(server, client.contactEmail).filter(({ subject }) =>
    subject.startsWith("Cleaning finished"),
  );
}
