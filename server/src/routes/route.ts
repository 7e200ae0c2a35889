import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.js';
import type { User } from '../database/models/accounts.js';
import { authenticateSession } from '../modules/accounts/auth/session-service.js';
import { createViewer, type Viewer } from '../lib/viewer.js';
import type { JsonStream } from '../http/json-response.js';
import { runWithUploads } from '../http/uploads.js';

interface RouteDeclaration<
  Path = z.ZodObject,
  Query = z.ZodObject,
  Body = z.ZodType,
  Result = z.ZodType,
> {
  /** Names the function in the app's generated client. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, relative to `/api/v1`: `/items/{id}`. */
  path: string;
  params?: Path;
  query?: Query;
  body?: Body;
  /** Whether `body` is sent as `multipart/form-data`, with its files in `files`. */
  hasUploads?: true;
  /** Omit for a response without a body. */
  response?: Result;
  /** Defaults to 200, or to 204 without `response`. */
  status?: 201 | 202;
}

interface PublicInput<Path, Query, Body> {
  context: AppContext;
  params: z.output<Path>;
  query: z.output<Query>;
  body: z.output<Body>;
  /** Aborts when the client disconnects before the response is sent. */
  signal: AbortSignal;
}

interface SessionInput {
  user: User;
  viewer: Viewer;
  sessionTokenHash: string;
}

interface RouteDefinition<Path, Query, Body, Result, Extra> extends RouteDeclaration<
  Path,
  Query,
  Body,
  Result
> {
  handle: (
    input: PublicInput<Path, Query, Body> & Extra,
  ) => Promise<z.output<Result> | JsonStream> | z.output<Result> | JsonStream;
}

export interface Route extends Omit<RouteDeclaration, 'status'> {
  status: number;
  isPublic: boolean;
  /** Authenticates and validates `request`, and returns the body of its response. */
  handleRequest: (context: AppContext, request: Request, response: Response) => Promise<unknown>;
}

/** Without `schema` the result is undefined, and its type has no field that a handler could use. */
function parseInput<Schema extends z.ZodType>(
  schema: Schema | undefined,
  value: unknown,
): z.output<Schema> {
  return schema?.parse(value) as z.output<Schema>;
}

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}

type RouteFactory<Extra> = <
  Path extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(
  definition: RouteDefinition<Path, Query, Body, Result, Extra>,
) => Route;

function createRouteFactory<Extra extends object>(
  isPublic: boolean,
  readExtraInput: (context: AppContext, request: Request) => Promise<Extra>,
): RouteFactory<Extra> {
  return ({ handle, ...declaration }) => {
    const status = declaration.status ?? (declaration.response ? 200 : 204);
    return {
      ...declaration,
      status,
      isPublic,
      handleRequest: async (context, request, response) => {
        const signal = createDisconnectSignal(response);
        const extraInput = await readExtraInput(context, request);
        const runHandler = async (): Promise<unknown> =>
          handle({
            signal,
            ...extraInput,
            context,
            params: parseInput(declaration.params, request.params),
            query: parseInput(declaration.query, request.query),
            body: parseInput(declaration.body, request.body),
          });
        return declaration.hasUploads
          ? runWithUploads(context.config, request, runHandler)
          : runHandler();
      },
    };
  };
}

async function readSessionInput(context: AppContext, request: Request): Promise<SessionInput> {
  const sessionToken = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const { user, sessionTokenHash } = await authenticateSession(context, sessionToken);
  return { user, sessionTokenHash, viewer: createViewer(user, context.clock.getNow()) };
}

/** Declares a route that requires a session. Its schemas validate requests and generate OpenAPI. */
export const defineRoute = createRouteFactory(false, readSessionInput);

export const definePublicRoute = createRouteFactory(true, () => Promise.resolve({}));
