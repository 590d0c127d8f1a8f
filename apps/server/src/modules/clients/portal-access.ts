import type { RequestContext } from "../../http/context";
import { requireEmailAvailable } from "../companies/email-availability";
import { deleteInvite } from "../invites/invites.repository";
import { sendInvite } from "../invites/invites.service";
import { findJoinedContact, updateClientRow } from "./clients.repository";

/** Invites the contact. One who has already joined for another client of this company gets access at once, in their language. */
export async function grantPortalAccess(
  context: RequestContext,
  { id, contactEmail }: { id: string; contactEmail: string },
  createInvite: typeof sendInvite = sendInvite,
): Promise<void> {
  const { transaction } = context;
  await requireEmailAvailable(context, contactEmail, "portalContact");

  const joinedContact = await findJoinedContact(transaction, contactEmail);
  if (joinedContact === undefined) {
    await createInvite(context, { type: "client", id }, contactEmail);
    return;
  }
  await deleteInvite(transaction, { type: "client", id });
  await updateClientRow(transaction, id, joinedContact);
}

/** Ends the contact's access to this client and voids their invite. */
export async function revokePortalAccess(
  { transaction }: RequestContext,
  clientId: string,
): Promise<void> {
  await deleteInvite(transaction, { type: "client", id: clientId });
  await updateClientRow(transaction, clientId, { portalUserId: null });
}
