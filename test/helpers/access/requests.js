/** Encodes `fields` as a query or a form. An array repeats its key, and `undefined` omits it. */
const toSearchParams = (fields = {}) =>
  new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      [value]
        .flat()
        .filter((item) => item !== undefined)
        .map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
    ),
  );

/** Returns the method and the path for a `key` such as 'GET /dogs/:id'. A GET takes `input` as its query. */
function buildTarget(key, { params, input }) {
  const [method, pattern] = key.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name].toWellFormed()));
  return { method, path: method === 'GET' && input ? `${path}?${toSearchParams(input)}` : path };
}

export function callApi(client, key, request) {
  const { method, path } = buildTarget(key, request);
  return client[method.toLowerCase()](path, method === 'GET' ? undefined : request.input);
}

/** Requests a care page or posts a care form, with the server's own Origin unless `headers` has another. */
export async function callCareTool(backend, headers, key, request) {
  const { method, path } = buildTarget(key, request);
  const response = await fetch(`${backend.apiUrl}/care${path}`, {
    method,
    redirect: 'manual',
    headers: { origin: backend.apiUrl, ...headers },
    body: method === 'GET' ? undefined : toSearchParams(request.input),
  });
  return { status: response.status, text: await response.text(), headers: response.headers };
}

export const buildCareCookie = (token) => ({ cookie: `care_session=${token}` });
