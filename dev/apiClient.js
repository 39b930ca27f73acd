// Calls the real API as one person. The demo walk, the tests and the benchmark all use it.

/** Each method resolves to `{ status, body }`. Those under `ok` resolve to the body, and throw on a refusal. */
export function apiClient(apiUrl, getToken = () => null) {
  async function send(method, path, body) {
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

  async function insist(method, path, body) {
    const answer = await send(method, path, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${path} answered ${answer.status}: ${answer.body.message}`);
    return answer.body;
  }

  const methods = (call) =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
        method,
        (path, body) => call(method.toUpperCase(), path, body),
      ]),
    );
  return { ...methods(send), ok: methods(insist) };
}
