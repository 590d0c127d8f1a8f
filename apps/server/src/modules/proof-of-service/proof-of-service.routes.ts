import { idSchema, timestampSchema } from "@tidyshift/domain/schemas/fields";
import {
  checklistEventSchema,
  proofOfServiceSchema,
  shiftRatingSchema,
} from "@tidyshift/domain/schemas/proof-of-service";
import { deviceTimestampsSchema } from "@tidyshift/domain/schemas/time-entries";
import { z } from "zod";
import {
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { recordChecklistEvent } from "./checklists.service";
import { addFinishPhoto, removeFinishPhoto } from "./finish-photos.service";
import { acknowledgeRating } from "./ratings.service";

const finishPhotoParamsSchema = recordParamsSchema.extend({
  photoId: idSchema,
});

export function registerProofOfServiceRoutes(
  router: Router,
  { withCompany, withCompanyForSync }: RouteDependencies,
): void {
  router.post(
    "/shifts/:id/checklist-events",
    {
      schema: {
        summary: "Tick or untick a checklist item of a shift",
        params: recordParamsSchema,
        body: checklistEventSchema,
        response: { 200: proofOfServiceSchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        recordChecklistEvent(context, request.params.id, request.body),
      ),
  );

  router.put(
    "/shifts/:id/finish-photos/:photoId",
    {
      schema: {
        summary: "Add an uploaded photo to the finish photos of a shift",
        params: finishPhotoParamsSchema,
        body: deviceTimestampsSchema,
        response: { 200: proofOfServiceSchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        addFinishPhoto(
          context,
          request.params.id,
          request.params.photoId,
          request.body,
        ),
      ),
  );

  router.delete(
    "/shifts/:id/finish-photos/:photoId",
    {
      schema: {
        summary: "Remove a finish photo",
        params: finishPhotoParamsSchema,
        querystring: z.object({ queuedAt: timestampSchema.optional() }),
        response: { 200: proofOfServiceSchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        removeFinishPhoto(
          context,
          request.params.id,
          request.params.photoId,
          request.query.queuedAt,
        ),
      ),
  );

  router.post(
    "/shifts/:id/rating/acknowledge",
    {
      schema: {
        summary: "Acknowledge the client's rating of a shift",
        params: recordParamsSchema,
        response: { 200: shiftRatingSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        acknowledgeRating(context, request.params.id),
      ),
  );
}
