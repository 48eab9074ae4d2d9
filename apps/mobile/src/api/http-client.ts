import axios, { isAxiosError } from 'axios';
import type { Platform } from '../platform';
import { SECOND_MS } from '../utils/time';
import { ApiError, createNetworkError, isApiErrorBody, isSessionError } from './api-error';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

interface RequestOptions<Operation> {
  body?: Operation extends { requestBody?: JsonContent<infer Body> } ? Body : never;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  pathParameters?: Record<string, string>;
}

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : undefined;

export interface Credentials {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onRejected(error: ApiError): void;
}

function fillPath(path: string, parameters: Record<string, string> = {}): string {
  return Object.entries(parameters).reduce(
    (result, [name, value]) => result.replace(`{${name}}`, encodeURIComponent(value)),
    path,
  );
}

function convertError(error: unknown): ApiError {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (!response) return createNetworkError('the request got no response');
  if (isApiErrorBody(response.data)) return new ApiError(response.data);
  return new ApiError({ code: 'internal_error', detail: `HTTP status ${response.status}` });
}

/** The HTTP API, typed from its OpenAPI file. Every failure is an ApiError. */
export class HttpClient {
  constructor(
    private readonly platform: Pick<Platform, 'config' | 'network'>,
    private readonly credentials?: Credentials,
  ) {}

  async sendRequest<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    options: RequestOptions<paths[Path][Verb]> = {},
  ): Promise<ResponseBody<paths[Path][Verb]>> {
    const { config, network } = this.platform;
    if (!network.getState().isConnected) throw createNetworkError('the phone is offline');
    try {
      const response = await axios.request<ResponseBody<paths[Path][Verb]>>({
        method,
        url: config.apiUrl + fillPath(path, options.pathParameters),
        params: options.query,
        data: options.body,
        headers: this.credentials && { Authorization: `Bearer ${this.credentials.token}` },
        timeout: REQUEST_TIMEOUT_MS,
      });
      return response.data;
    } catch (error) {
      const apiError = convertError(error);
      if (isSessionError(apiError)) this.credentials?.onRejected(apiError);
      throw apiError;
    }
  }
}
