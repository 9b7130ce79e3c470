import { pathOf, type Route, type RouteInput, type RouteOutput } from '@salon/core/contract/route';
import { routes, type RouteName, type Routes } from '@salon/core/contract/routes';
import { Refusal, type RefusalDetails, type RefusalStatus } from '@salon/core/refusal';

type Headers = Record<string, string>;

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  files?: Record<string, Uint8Array>;
}

export interface Reply {
  status: number;
  headers: Response['headers'];
  body: unknown;
}

/** A method for each route, which gives its answer or throws its Refusal. */
export type ApiClient = {
  [Name in RouteName]: (
    input?: RouteInput<Routes[Name], Uint8Array>,
    headers?: Headers,
  ) => Promise<RouteOutput<Routes[Name], Buffer>>;
} & {
  /** The whole reply, whatever its status. */
  send(name: RouteName, input?: AnyInput, headers?: Headers): Promise<Reply>;
};

function given(values: unknown): [string, unknown][] {
  return Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
}

function formOf({ body, files }: AnyInput): FormData {
  const form = new FormData();
  for (const [name, value] of given(body))
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  for (const [name, bytes] of given(files))
    form.set(name, new Blob([bytes as Uint8Array<ArrayBuffer>]), name);
  return form;
}

/** The API over real HTTP, for tests, benchmarks and the demo. */
export function apiClient(url: string, accessToken?: string): ApiClient {
  async function send(
    name: RouteName,
    input: AnyInput = {},
    headers: Headers = {},
  ): Promise<Reply> {
    const route: Route = routes[name];
    const query = new URLSearchParams(
      given(input.query).map(([key, value]): [string, string] => [key, String(value)]),
    );
    const isJson = !route.files && input.body !== undefined;
    const response = await fetch(`${url}${pathOf(route, input.params)}?${query}`, {
      method: route.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: route.files ? formOf(input) : JSON.stringify(input.body),
    });
    const isBytes = route.response === 'bytes' && response.ok;
    const body = isBytes ? Buffer.from(await response.arrayBuffer()) : await response.json();
    return { status: response.status, headers: response.headers, body };
  }

  const methodFor = (name: RouteName) => async (input?: AnyInput, headers?: Headers) => {
    const { status, body } = await send(name, input, headers);
    if (status < 400) return body;
    const { code, message, details } = body as {
      code: string;
      message: string;
      details?: RefusalDetails;
    };
    throw new Refusal(status as RefusalStatus, code, message, details);
  };
  const names = Object.keys(routes) as RouteName[];
  return { ...Object.fromEntries(names.map((name) => [name, methodFor(name)])), send } as ApiClient;
}
