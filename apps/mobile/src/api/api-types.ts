import type {
  Client,
  ClientPathsWithMethod,
  MethodResponse,
  RequestBodyOption,
} from 'openapi-fetch';

import type { paths } from './schema.generated';

export type CommandMethod = 'post' | 'put' | 'patch' | 'delete';
export type HttpMethod = 'get' | CommandMethod;

export type ApiPath<Method extends HttpMethod> = ClientPathsWithMethod<Client<paths>, Method>;

type UrlParameters<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

/** The `path` parameters, `query` parameters and `body` that an endpoint takes. */
export type RequestInput<Method extends HttpMethod, Path extends ApiPath<Method>> = UrlParameters<
  paths[Path][Method]
> &
  RequestBodyOption<paths[Path][Method]>;

export type RequestBody<Method extends HttpMethod, Path extends ApiPath<Method>> = NonNullable<
  RequestBodyOption<paths[Path][Method]>['body']
>;

type UndefinedIfNever<Body> = [Body] extends [never] ? undefined : Body;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = UndefinedIfNever<MethodResponse<Client<paths>, Method, Path>>;

/** One element of `items` in a list endpoint's response. */
export type ResponseItem<Path extends ApiPath<'get'>> =
  ResponseBody<'get', Path> extends { items: (infer Item)[] } ? Item : never;

export type FilePurpose = paths['/files']['post']['parameters']['query']['purpose'];
