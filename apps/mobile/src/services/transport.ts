import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { pathOf, type Route } from '@salon/core/contract/route';
import { routes, type RouteName } from '@salon/core/contract/routes';
import { errorSchema } from '@salon/core/contract/shapes';
import { Refusal, type RefusalStatus } from '@salon/core/refusal';
import { afterPaint } from '@/lib/after-paint';
import { NoAnswer } from './errors';
import { multipartOf } from './multipart';
import type { AnyInput } from './route-types';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 180_000;

export interface CallOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Told the share of an upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Calls a route. Rejects with a `Refusal` or with `NoAnswer`. */
export type Call = (name: RouteName, input?: AnyInput, options?: CallOptions) => Promise<unknown>;

export function createTransport(serverUrl: () => string): Call {
  return async (name, input = {}, options = {}) => {
    await afterPaint();
    const route: Route = routes[name];
    const response = await axios
      .request({ baseURL: serverUrl(), ...requestOf(route, input, options) })
      .catch((cause: unknown) => Promise.reject(new NoAnswer(cause)));
    return answerOf(route, response);
  };
}

function requestOf(route: Route, input: AnyInput, options: CallOptions): AxiosRequestConfig {
  const multipart = route.files && multipartOf(input);
  const wantsBytes = route.response === 'bytes';
  const { onProgress } = options;
  return {
    method: route.method,
    url: pathOf(route, input.params),
    params: input.query,
    data: multipart?.data ?? input.body,
    headers: {
      // `false` stops axios from naming a form type for a POST that has no body.
      'Content-Type': multipart?.type ?? (input.body ? 'application/json' : false),
      ...options.headers,
    },
    timeout: options.timeoutMs ?? (multipart || wantsBytes ? FILE_TIMEOUT_MS : TIMEOUT_MS),
    responseType: wantsBytes ? 'arraybuffer' : 'text',
    onUploadProgress: multipart && onProgress && (({ progress }) => onProgress(progress ?? 0)),
    validateStatus: null,
    // There are no cookies, and looking for one holds up each request.
    withXSRFToken: false,
  };
}

function answerOf(route: Route, { status, data, headers }: AxiosResponse): unknown {
  const succeeded = status >= 200 && status < 300;
  if (succeeded && route.response === 'bytes') {
    return { bytes: new Uint8Array(data), type: String(headers['content-type']) };
  }
  const json = jsonOf(typeof data === 'string' ? data : new TextDecoder().decode(data));
  if (succeeded && json) return json;
  const refusal = errorSchema.safeParse(json).data;
  if (refusal) {
    throw new Refusal(status as RefusalStatus, refusal.code, refusal.message, refusal.details);
  }
  if (status === 413) throw new Refusal(413, 'too_large', 'This is too large for the server');
  // Anything else is a proxy's error page or a Wi-Fi sign-in page, not the server's word.
  throw new NoAnswer(`HTTP ${status}`);
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
