import pino from 'pino';
import pinoHttp from 'pino-http';

// Only named parts are logged. Headers, query strings, bodies and a database error's row detail can all
// hold tokens, codes or addresses.
const serializers = {
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  req: (request) => ({ method: request.method, path: (request.originalUrl ?? request.url).split('?')[0] }),
  res: (response) => ({ status: response.statusCode }),
};

export const createLog = ({ level = 'info', destination } = {}) => pino({ level, serializers }, destination);

export const logRequests = (logger) => pinoHttp({ logger, serializers, wrapSerializers: false });
