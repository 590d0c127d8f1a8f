async function readBody(response) {
  const contentType = response.headers.get("content-type") ?? "";
  if (contentType.startsWith("application/json")) {
    return response.json();
  }
  return contentType.startsWith("text/html")
    ? response.text()
    : Buffer.from(await response.arrayBuffer());
}

/** Sends `body` as JSON, or as it is if `contentType` is given. Resolves for any status. */
export async function sendRequest(
  server,
  method,
  path,
  { body, accessToken, contentType, headers } = {},
) {
  const response = await server.fetch(`${server.url}${path}`, {
    method,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && {
        "content-type": contentType ?? "application/json",
      }),
      ...headers,
    },
    body: contentType ? body : JSON.stringify(body),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await readBody(response),
  };
}

/**
 * `get`, `post`, `put`, `patch` and `delete` resolve to the body, or reject with an error that has the
 * response's `status`, `code` and `details`. Once `companyId` is set, a path outside /v1 is relative to that company.
 */
export function createApiClient(server, { tokens, ...identity } = {}) {
  const client = { ...identity, tokens, request: sendAuthorizedRequest };

  async function sendAuthorizedRequest(method, path, options) {
    const fullPath =
      client.companyId && !path.startsWith("/v1/")
        ? `/v1/companies/${client.companyId}${path}`
        : path;
    const response = await sendRequest(server, method, fullPath, {
      ...options,
      accessToken: client.tokens?.accessToken,
    });
    if (response.status !== 401 || !client.tokens) {
      return response;
    }

    // Tests move the clock past the access token's expiry.
    const refreshResponse = await sendRequest(
      server,
      "POST",
      "/v1/auth/refresh",
      { body: client.tokens },
    );
    if (refreshResponse.status !== 200) {
      return response;
    }
    client.tokens = refreshResponse.body;
    return sendRequest(server, method, fullPath, {
      ...options,
      accessToken: client.tokens.accessToken,
    });
  }

  for (const method of ["GET", "POST", "PUT", "PATCH", "DELETE"]) {
    client[method.toLowerCase()] = async (path, body, options) => {
      const { status, body: responseBody } = await sendAuthorizedRequest(
        method,
        path,
        { ...options, body },
      );
      if (status < 400) {
        return responseBody;
      }
      const serverLog =
        status === 500
          ? server.logLines?.findLast((line) => line.includes('"err"'))
          : "";
      const error = new Error(
        `${method} ${path} answered ${status}: ${responseBody.message} ${serverLog}`,
      );
      throw Object.assign(error, {
        status,
        code: responseBody.code,
        details: responseBody.details,
      });
    };
  }
  return client;
}
