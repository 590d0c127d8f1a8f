// A document takes memory from the loading of its data until it is rendered, so further requests wait.
// Separate queues keep a large team's export, or a stalled photo store, from delaying the other documents.
import pLimit from "p-limit";

export const queueReport = pLimit(2);
export const queueTeamExport = pLimit(1);
export const queuePhotoDocument = pLimit(3);
