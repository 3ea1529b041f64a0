import axios from 'axios';
import { LIMITS } from '../rules/limits.js';

const TIMEOUT_MS = 12_000;
export const UPLOAD_TIMEOUT_MS = 90_000;

/** On every answer of our server. A Wi-Fi's sign-in page also says 200, and has stored nothing. */
export const SERVER_MARK = 'x-family-tracker';
/** Also on every answer: the server's clock, in epoch milliseconds. */
export const SERVER_TIME = 'x-server-time';
const isOurs = ({ headers }) => Boolean(headers[SERVER_MARK]);

/**
 * The one way to call the server. Calls give the answer's body. `token` may be a function that
 * fetches it. `onRefused` hears of a 401, `onReachable` whether each call was answered, and
 * `onServerTime` the server's clock, with the time on ours at which it was `askedAt`.
 */
export function createHttp({ serverUrl, token, onRefused, onReachable, onServerTime }) {
  const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
  http.interceptors.request.use(async (request) => {
    const bearer = typeof token === 'function' ? await token() : token;
    if (bearer) request.headers.Authorization = `Bearer ${bearer}`;
    request.askedAt = Date.now();
    return request;
  });
  function fail(error) {
    const problem = toProblem(error);
    onReachable?.(!problem.isUnreachable);
    if (problem.status === 401) onRefused?.();
    throw problem;
  }
  http.interceptors.response.use((response) => {
    if (!isOurs(response)) fail({ response });
    onReachable?.(true);
    onServerTime?.(Number(response.headers[SERVER_TIME]), response.config.askedAt);
    return response.data;
  }, fail);
  return http;
}

/** A failed call, with a message fit to show. It holds nothing of the request, so no token. */
export class ApiProblem extends Error {
  constructor(message, { status = null, fields = {} } = {}) {
    super(message);
    this.name = 'ApiProblem';
    this.status = status;
    this.fields = fields;
    this.isUnreachable = status === null;
    this.isWorthRetrying = status === null || status === 429 || status >= 500;
  }
}

function toProblem({ response }) {
  if (!response)
    return new ApiProblem("Can't reach the server. Check your connection and try again.");
  const { status, data } = response;
  // A proxy's size limit is a real refusal, and retrying would hold up all that waits behind it.
  if (!isOurs(response) && status !== 413)
    return new ApiProblem('What answered at that address is not a Family Tracker server.');
  const message =
    typeof data?.message === 'string'
      ? data.message
      : `The server answered with an error (${status}).`;
  return new ApiProblem(message, { status, fields: data?.fields });
}

/** Follows a list's cursor to its end. */
export async function getAll(http, path, params) {
  const items = [];
  let cursor;
  do {
    const page = await http.get(path, { params: { ...params, cursor } });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** The usual calls on a list of things. */
export const resourceApi = (http, path) => ({
  page: (params) => http.get(path, { params }),
  all: (params) => getAll(http, path, { ...params, limit: LIMITS.pageItems }),
  add: (item) => http.post(path, item),
  change: (id, changes) => http.patch(`${path}/${id}`, changes),
  remove: (id) => http.delete(`${path}/${id}`),
});
