import { AxiosError } from 'axios';

/**
 * An in-memory server behind an axios adapter. `initialRoutes` maps 'METHOD /path' to a canned response body, or
 * to a function of the request that returns one. It applies no business rules.
 */
export function createApiServer(initialRoutes) {
  const routes = { ...initialRoutes };
  const queuedFailures = {};
  const requests = [];
  let delayMs = 0;
  let isOffline = false;

  function handleRequest(request) {
    requests.push(request);
    const failure = queuedFailures[request.route]?.shift();
    if (failure) return failure;
    if (!(request.route in routes))
      return { status: 404, data: { message: `No stand-in for ${request.route}` } };
    const response = routes[request.route];
    return { status: 200, data: typeof response === 'function' ? response(request) : response };
  }

  async function adapter(config) {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const result = handleRequest({ route: `${config.method.toUpperCase()} ${config.url}`, body, config });
    const response = { ...result, config, headers: { 'server-time': String(Date.now()) } };
    if (response.status >= 400)
      throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  }

  return {
    adapter,
    handleRequest,
    /** Returns the received requests for `route`, each `{ route, body, config }`. */
    getRequests: (route) => requests.filter((request) => request.route === route),

    setRoute(route, response) {
      routes[route] = response;
    },
    failNext(route, status, data = {}) {
      queuedFailures[route] = [...(queuedFailures[route] ?? []), { status, data }];
    },
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
    },
    isOffline: () => isOffline,
  };
}
