const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const bindMethods = (sendRequest) =>
  Object.fromEntries(
    HTTP_METHODS.map((method) => [method, (path, body) => sendRequest(method.toUpperCase(), path, body)]),
  );

/**
 * An HTTP client for the seed, the demo walk and the tests. Each method resolves to `{ status, body }`. The
 * methods under `ok` resolve to the body, and throw if the status is 400 or above.
 */
export function createApiClient(apiUrl, getToken = () => null) {
  async function sendRequest(method, path, body) {
    const token = await getToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  }

  async function sendRequestOrThrow(method, path, body) {
    const response = await sendRequest(method, path, body);
    if (response.status >= 400)
      throw new Error(`${method} ${path} returned ${response.status}: ${response.body.message}`);
    return response.body;
  }

  return { ...bindMethods(sendRequest), ok: bindMethods(sendRequestOrThrow) };
}
