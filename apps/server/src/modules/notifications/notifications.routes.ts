import {
  notificationPreferencesSchema,
  pushDeviceSchema,
  updateNotificationPreferencesSchema,
} from "@tidyshift/domain/schemas/notifications";
import {
  noContentSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  getNotificationPreferences,
  updateNotificationPreferences,
} from "./preferences.service";
import {
  deleteSessionPushDevice,
  saveSessionPushDevice,
} from "./push-devices.repository";

export function registerNotificationRoutes(
  router: Router,
  { withUser }: RouteDependencies,
): void {
  router.put(
    "/me/push-device",
    {
      schema: {
        summary: "Register this session's device for push messages",
        body: pushDeviceSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withUser(request, (context) =>
        saveSessionPushDevice(context, request.body.pushToken),
      );
      return reply.status(204).send();
    },
  );

  router.delete(
    "/me/push-device",
    {
      schema: {
        summary: "Stop push messages to this session's device",
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withUser(request, deleteSessionPushDevice);
      return reply.status(204).send();
    },
  );

  router.get(
    "/me/notification-preferences",
    {
      schema: {
        summary: "Get the kinds of notification that the user receives",
        response: { 200: notificationPreferencesSchema },
      },
    },
    (request) =>
      withUser(request, ({ transaction, user }) =>
        getNotificationPreferences(transaction, user.id),
      ),
  );

  router.patch(
    "/me/notification-preferences",
    {
      schema: {
        summary: "Turn kinds of notification on or off",
        body: updateNotificationPreferencesSchema,
        response: { 200: notificationPreferencesSchema },
      },
    },
    (request) =>
      withUser(request, (context) =>
        updateNotificationPreferences(context, request.body),
      ),
  );
}
