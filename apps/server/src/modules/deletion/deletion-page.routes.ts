import {
  createSessionSchema,
  requestCodeSchema,
} from "@tidyshift/domain/schemas/auth";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { Dependencies } from "../../dependencies";
import { getBrowserLanguage } from "../../http/accept-language";
import type { RouteDependencies, Router } from "../../http/routing";
import { sendSignInCode } from "../auth/sign-in-codes.service";
import { deleteAccountWithCode } from "./deletion-page.service";
import {
  sendDeletionForm,
  sendDeletionResult,
  toFormErrorCode,
} from "./deletion.page";

const PAGE_PATH = "/account/delete";

/** The handlers validate the values, so that a mistake is shown in the form. */
const formSchema = z.object({ email: z.string(), code: z.string().optional() });

async function submitEmail(
  dependencies: Dependencies,
  reply: FastifyReply,
  email: string,
): Promise<FastifyReply> {
  const language = getBrowserLanguage(reply.request);
  const { data: input } = requestCodeSchema.safeParse({ email, language });
  if (input === undefined) {
    const errorCode = "validation_failed";
    return sendDeletionForm(reply, { step: "email", email, errorCode });
  }
  try {
    await sendSignInCode(dependencies, input);
  } catch (error) {
    const errorCode = toFormErrorCode(error);
    return sendDeletionForm(reply, { step: "email", email, errorCode });
  }
  return sendDeletionForm(reply, { step: "code", email });
}

async function submitCode(
  dependencies: Dependencies,
  reply: FastifyReply,
  email: string,
  code: string,
): Promise<FastifyReply> {
  const { data: input } = createSessionSchema.safeParse({ email, code });
  if (input === undefined) {
    const errorCode = "invalid_code";
    return sendDeletionForm(reply, { step: "code", email, errorCode });
  }
  let isDeleted: boolean;
  try {
    isDeleted = await deleteAccountWithCode(dependencies, input);
  } catch (error) {
    const errorCode = toFormErrorCode(error);
    const step = errorCode === "invalid_code" ? "code" : "email";
    return sendDeletionForm(reply, { step, email, errorCode });
  }
  return sendDeletionResult(reply, isDeleted ? "deleted" : "noAccount");
}

/** Google Play requires a way to delete an account without the app. */
export function registerDeletionPageRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  router.get(PAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendDeletionForm(reply, { step: "email", email: "" }),
  );

  // A nested scope keeps the form's body parser from applying to other routes.
  void router.register((scope: Router, _options, done) => {
    scope.addContentTypeParser(
      "application/x-www-form-urlencoded",
      { parseAs: "string" },
      (_request, body: string, onParsed) =>
        onParsed(null, Object.fromEntries(new URLSearchParams(body))),
    );
    scope.post(
      PAGE_PATH,
      { schema: { hide: true, body: formSchema } },
      ({ body: { email, code } }, reply) =>
        code === undefined
          ? submitEmail(dependencies, reply, email)
          : submitCode(dependencies, reply, email, code),
    );
    done();
  });
}
