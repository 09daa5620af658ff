import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/** A method and a path pattern, such as `POST /conversations/:id/messages`. */
export type Route = `${'DELETE' | 'GET' | 'PATCH' | 'POST' | 'PUT'} /${string}`;

export interface FakeRequest {
  method: string;
  path: string;
  /** The values of the pattern's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  accessToken: string | undefined;
  config: InternalAxiosRequestConfig;
}

/** Returns the response body, or throws `HttpError`. */
export type RouteHandler = (request: FakeRequest) => unknown;

/** Wraps the handler of a request. `callHandler` lets the server process it. */
export type Interceptor = (callHandler: () => Promise<unknown>, request: FakeRequest) => unknown;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers: Record<string, string> = {}
  ) {
    super(`status=${status} code=${code}`);
  }
}

/** Thrown by a handler or an interceptor, it ends the request without a response. */
export class ConnectionError extends Error {}

/** An axios adapter with a handler for each route. It honors timeouts and abort signals. */
export class FakeHttp {
  /** While false, no request reaches the server. */
  isReachable = true;
  /** Applies to each request that has no interceptor of its own. */
  defaultInterceptor: Interceptor = callHandler => callHandler();
  private readonly requests: FakeRequest[] = [];
  private readonly handlers: { route: Route; handler: RouteHandler }[] = [];
  private readonly interceptors: { route: Route; interceptor: Interceptor }[] = [];

  /** Replaces any earlier handler of `route`. */
  setHandler(route: Route, handler: RouteHandler): void {
    this.handlers.unshift({ route, handler });
  }

  /** The requests to `route` that reached the server, oldest first. */
  listRequests(route: Route): FakeRequest[] {
    return this.requests.filter(request => matchRoute(route, request));
  }

  interceptNext(route: Route, interceptor: Interceptor): void {
    this.interceptors.push({ route, interceptor });
  }

  /** Answers the next request with an error, without processing it. */
  failNext(route: Route, status: number, code = 'unexpected_error'): void {
    this.interceptNext(route, () => Promise.reject(new HttpError(status, code)));
  }

  /** Processes the next request, then drops the connection. */
  loseNextResponse(route: Route): void {
    this.interceptNext(route, async callHandler => {
      await callHandler();
      throw new ConnectionError();
    });
  }

  /** Processes the next request at once, and responds when the returned function is called. */
  holdNextResponse(route: Route): () => void {
    const { promise, release } = createGate();
    this.interceptNext(route, callHandler => callHandler().finally(() => promise));
    return release;
  }

  /** Processes the next request when the returned function is called. */
  holdNextRequest(route: Route): () => void {
    const { promise, release } = createGate();
    this.interceptNext(route, callHandler => promise.then(callHandler));
    return release;
  }

  readonly adapter: AxiosAdapter = config => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return new Promise<AxiosResponse>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      if (config.timeout) {
        const error = new AxiosError('Request timed out', AxiosError.ETIMEDOUT, config);
        timer = setTimeout(() => reject(error), config.timeout);
      }
      this.processRequest(parseRequest(config)).then(
        data => resolve(buildResponse(config, 200, data)),
        (error: unknown) => reject(convertToAxiosError(config, error))
      );
    }).finally(() => clearTimeout(timer));
  };

  private async processRequest(request: FakeRequest): Promise<unknown> {
    if (!this.isReachable) {
      throw new ConnectionError();
    }
    const entry = this.handlers.find(({ route }) => matchRoute(route, request));
    request.params = (entry && matchRoute(entry.route, request)) ?? {};
    this.requests.push(request);
    const callHandler = async (): Promise<unknown> => {
      if (!entry) {
        throw new HttpError(404, 'route_not_found');
      }
      // The app must not share objects with the server.
      return JSON.parse(JSON.stringify((await entry.handler(request)) ?? null));
    };
    const index = this.interceptors.findIndex(({ route }) => matchRoute(route, request));
    const [queuedEntry] = index === -1 ? [] : this.interceptors.splice(index, 1);
    return await (queuedEntry?.interceptor ?? this.defaultInterceptor)(callHandler, request);
  }
}

function createGate(): { promise: Promise<void>; release: () => void } {
  let release = (): void => undefined;
  const promise = new Promise<void>(resolve => {
    release = resolve;
  });
  return { promise, release };
}

function matchRoute(route: Route, { method, path }: FakeRequest): Record<string, string> | null {
  const expectedSegments = route.split('/');
  const segments = `${method} ${path}`.split('/');
  const params: Record<string, string> = {};
  const isMatch =
    segments.length === expectedSegments.length &&
    expectedSegments.every((expected, index) => {
      if (expected.startsWith(':')) {
        params[expected.slice(1)] = decodeURIComponent(segments[index] ?? '');
        return true;
      }
      return expected === segments[index];
    });
  return isMatch ? params : null;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: (config.method ?? 'GET').toUpperCase(),
    path: config.url ?? '',
    params: {},
    query: (config.params ?? {}) as Record<string, unknown>,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
    config,
  };
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  headers = {}
): AxiosResponse {
  return { config, data, headers, status, statusText: '' };
}

function convertToAxiosError(config: InternalAxiosRequestConfig, error: unknown): AxiosError {
  if (error instanceof ConnectionError) {
    return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  if (!(error instanceof HttpError)) {
    // The app would hide a fault in a handler behind its own error handling.
    console.error(error);
    return convertToAxiosError(config, new HttpError(500, 'unexpected_error'));
  }
  const { status, code, message, headers } = error;
  const response = buildResponse(config, status, { code, detail: message }, headers);
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
