import { randomInt } from "node:crypto";
import { DEFAULT_LANGUAGE } from "@tidyshift/domain/languages";
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@tidyshift/domain/limits";
import {
  addSeconds,
  DAY_SECONDS,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type {
  CreateSessionInput,
  RequestCodeInput,
} from "@tidyshift/domain/schemas/auth";
import type { Transaction } from "../../db/database";
import { lockKey } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/api-error";
import { renderEmail } from "../../rendering/email";
import { findUserByEmail } from "../account/account.repository";
import { hashSecret, type AuthKeys } from "./auth-keys";
import { buildSignInCodeEmail } from "./sign-in-code.email";
import {
  deleteUnattemptedSignInCode,
  insertSignInCode,
  listSignInCodes,
  updateSignInCode,
  type SignInCodeRow,
} from "./sign-in-codes.repository";

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_WINDOW = 5;
const CODE_WINDOW_MINUTES = 15;
const MAX_FAILED_ATTEMPTS_PER_DAY = 25;

/** The lock makes the limits hold under concurrent requests for one address. */
async function lockRecentCodes(
  transaction: Transaction,
  email: string,
  createdAfter: Date,
): Promise<SignInCodeRow[]> {
  await lockKey(transaction, `sign-in:${email}`);
  return listSignInCodes(transaction, email, createdAfter);
}

function hashCode(
  authKeys: AuthKeys,
  { email, code }: CreateSessionInput,
): string {
  return hashSecret(authKeys, `${email}:${code}`);
}

export async function sendSignInCode(
  dependencies: Dependencies,
  input: RequestCodeInput,
): Promise<void> {
  const { database, authKeys, clock, mailer, logger } = dependencies;
  const { email } = input;
  const now = clock.now();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
  const language =
    input.language ??
    (await findUserByEmail(database, email))?.language ??
    DEFAULT_LANGUAGE;

  const signInCodeId = await database
    .transaction()
    .execute(async (transaction) => {
      const recentCodes = await lockRecentCodes(
        transaction,
        email,
        addSeconds(now, -CODE_WINDOW_MINUTES * MINUTE_SECONDS),
      );
      if (recentCodes.length >= MAX_CODES_PER_WINDOW) {
        throw new ApiError(
          "too_many_codes",
          `The limit is ${MAX_CODES_PER_WINDOW} codes per email in ${CODE_WINDOW_MINUTES} minutes`,
        );
      }
      return insertSignInCode(transaction, {
        email,
        language: input.language,
        codeHash: hashCode(authKeys, { email, code }),
        createdAt: now,
        expiresAt: addSeconds(
          now,
          SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_SECONDS,
        ),
      });
    });

  try {
    await mailer.send(
      renderEmail({ email, language }, buildSignInCodeEmail(language, code)),
    );
  } catch (error) {
    logger.error({ err: error }, "Sending a sign-in code failed");
    // An undelivered code must neither use up the limit nor replace a code that did arrive.
    await deleteUnattemptedSignInCode(database, signInCodeId);
    throw new ApiError(
      "email_unavailable",
      "The mail server did not accept the email",
    );
  }
}

/**
 * Checks `input.code` against the newest code of `input.email` and marks it used.
 * A refusal is returned instead of thrown, so that the failed attempt commits.
 */
export async function redeemSignInCode(
  transaction: Transaction,
  authKeys: AuthKeys,
  input: CreateSessionInput,
  now: Date,
): Promise<SignInCodeRow | ApiError> {
  const recentCodes = await lockRecentCodes(
    transaction,
    input.email,
    addSeconds(now, -DAY_SECONDS),
  );
  const failedAttemptCount = recentCodes.reduce(
    (sum, signInCode) => sum + signInCode.failedAttemptCount,
    0,
  );
  if (failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_DAY) {
    return new ApiError(
      "too_many_attempts",
      `The limit is ${MAX_FAILED_ATTEMPTS_PER_DAY} wrong codes per email in 24 hours`,
    );
  }

  const [newestCode] = recentCodes;
  if (
    newestCode?.usedAt !== null ||
    newestCode.expiresAt <= now ||
    newestCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE
  ) {
    return new ApiError(
      "code_expired",
      "email has no usable code; request a new one",
    );
  }
  if (newestCode.codeHash !== hashCode(authKeys, input)) {
    await updateSignInCode(transaction, newestCode.id, {
      failedAttemptCount: newestCode.failedAttemptCount + 1,
    });
    return new ApiError(
      "invalid_code",
      "code does not match the newest code sent to email",
    );
  }

  await updateSignInCode(transaction, newestCode.id, { usedAt: now });
  return newestCode;
}
