import { z } from "zod";
import { ApiError } from "../../http/api-error";
import type { RouteDependencies, Router } from "../../http/routing";

/** The two files with which iOS and Android verify that the app may open this server's invite links. */
export function registerAppLinkRoutes(
  router: Router,
  { appLinks }: RouteDependencies,
): void {
  const { applicationId, appleTeamId, androidFingerprints } = appLinks;

  router.get(
    "/.well-known/apple-app-site-association",
    {
      schema: {
        summary: "Get the iOS app-link file",
        response: { 200: z.unknown() },
      },
    },
    () => {
      if (appleTeamId === undefined) {
        throw new ApiError("not_found", "APPLE_TEAM_ID is not set");
      }
      return {
        applinks: {
          details: [
            {
              appIDs: [`${appleTeamId}.${applicationId}`],
              components: [{ "/": "/invite/*" }],
            },
          ],
        },
      };
    },
  );

  router.get(
    "/.well-known/assetlinks.json",
    {
      schema: {
        summary: "Get the Android app-link file",
        response: { 200: z.unknown() },
      },
    },
    () => {
      if (androidFingerprints === undefined) {
        throw new ApiError("not_found", "ANDROID_CERT_FINGERPRINTS is not set");
      }
      return [
        {
          relation: ["delegate_permission/common.handle_all_urls"],
          target: {
            namespace: "android_app",
            package_name: applicationId,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ];
    },
  );
}
