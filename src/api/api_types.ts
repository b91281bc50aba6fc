import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes of the OpenAPI document that accept `Method`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type RequestBody<Method extends HttpMethod, Path extends Route<Method>> =
  Operation<Method, Path> extends { requestBody?: infer Message } ? JsonContent<Message> : never;

export type ResponseBody<Method extends HttpMethod, Path extends Route<Method>> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

type RouteParameters<Method extends HttpMethod, Path extends Route<Method>> =
  Operation<Method, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export interface TransportOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type RequestOptions<Method extends HttpMethod, Path extends Route<Method>> = RouteParameters<
  Method,
  Path
> &
  TransportOptions & { body?: RequestBody<Method, Path> };
