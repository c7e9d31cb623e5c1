import type { IncomingHttpHeaders } from 'node:http';
import type { Context } from './context';

export interface PostRequest {
  headers: IncomingHttpHeaders;
  body: unknown;
  rawBody?: Buffer;
}

export type Endpoint = (
  request: PostRequest,
  context: Context,
) => Promise<{ status: number; body: object }>;
