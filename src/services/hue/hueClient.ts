import { Semaphore } from 'async-mutex';
import { z } from 'zod/v3';

import type { BridgeEndpoint } from '@/domain/connection';
import type { EngineDependencies } from '@/platform/dependencies';

import { validateBody } from '../jsonHttp';
import { sendBridgeRequest, type BridgeRequest } from './bridgeRequest';
import { createResultError, parseResult, type HueResult } from './hueResults';

const MAX_REQUESTS_IN_FLIGHT = 3;

const collectionSchema = z.record(z.string(), z.unknown());

export type WriteResource = (request: BridgeRequest) => Promise<HueResult>;

/** Sends a paired bridge's requests. Paths are relative to `/api/<username>`. */
export class HueClient {
  private readonly requestSlots = new Semaphore(MAX_REQUESTS_IN_FLIGHT);

  constructor(
    private readonly dependencies: Pick<EngineDependencies, 'bridgeTransport'>,
    private readonly endpoint: BridgeEndpoint,
    private readonly username: string,
  ) {}

  /** The result contains the username. */
  getAbsolutePath(path: string): string {
    return `/api/${encodeURIComponent(this.username)}${path}`;
  }

  async readResource<Resource>(
    path: string,
    schema: z.ZodType<Resource, z.ZodTypeDef, unknown>,
  ): Promise<Resource> {
    const body = await this.requestSlots.runExclusive(() => this.sendRequest({ method: 'GET', path }));
    if (Array.isArray(body)) throw createResultError(parseResult(body));
    return validateBody(body, schema);
  }

  /** Returns the entries of a collection with their ids, and omits those that do not match `schema`. */
  async listResources<Resource extends object>(
    path: string,
    schema: z.ZodType<Resource, z.ZodTypeDef, unknown>,
  ): Promise<(Resource & { id: string })[]> {
    const collection = await this.readResource(path, collectionSchema);
    return Object.entries(collection).flatMap(([id, entry]) => {
      const { data } = schema.safeParse(entry);
      return data ? [{ ...data, id }] : [];
    });
  }

  writeResource(request: BridgeRequest): Promise<HueResult> {
    return this.runWithRequestSlot((writeResource) => writeResource(request));
  }

  /** Runs `task` once a request slot is free. Its writes, one at a time, are then sent without queueing. */
  runWithRequestSlot<Result>(task: (writeResource: WriteResource) => Promise<Result>): Promise<Result> {
    const writeResource: WriteResource = async (request) => parseResult(await this.sendRequest(request));
    return this.requestSlots.runExclusive(() => task(writeResource));
  }

  private sendRequest(request: BridgeRequest): Promise<unknown> {
    const path = this.getAbsolutePath(request.path);
    return sendBridgeRequest(this.dependencies.bridgeTransport, this.endpoint, { ...request, path });
  }
}
