import type { z } from 'zod/v3';

import { createErrorItem, createSuccessItem, type ResourceRequest, type ResultItem } from './hueResults';

/** Returns the lowest unused id, so the id of a deleted resource is reused. */
export function findFreeId(resources: ReadonlyMap<string, unknown>): string {
  let id = 1;
  while (resources.has(String(id))) id += 1;
  return String(id);
}

interface TableOptions<Resource> {
  schema: z.ZodType<Resource, z.ZodTypeDef, unknown>;
  capacity: number;
  fullError: 'groupTableFull' | 'scheduleTableFull';
}

/** The groups or the schedules of a bridge, with their create, read, update and delete requests. */
export class ResourceTable<Resource extends object> {
  private readonly resources = new Map<string, Resource>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: TableOptions<Resource>) {}

  getResources(): ReadonlyMap<string, Resource> {
    return this.resources;
  }

  getCapacity(): { available: number; total: number } {
    return { available: this.options.capacity - this.resources.size, total: this.options.capacity };
  }

  /** Stores `resource` without validation, and returns its id. */
  setResource(resource: Resource, id = findFreeId(this.resources)): string {
    this.resources.set(id, resource);
    this.notifyListeners();
    return id;
  }

  deleteResource(id: string): void {
    this.resources.delete(id);
    this.notifyListeners();
  }

  /** Returns a function that unsubscribes. */
  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  handleRequest(request: ResourceRequest): unknown {
    const { method, segments } = request;
    const id = segments[1];
    if (id === undefined) {
      if (method === 'GET') return Object.fromEntries(this.resources);
      return method === 'POST' ? this.handleCreate(request) : [createErrorItem('unknownMethod', segments)];
    }
    const resource = this.resources.get(id);
    if (!resource || segments.length > 2) return [createErrorItem('unknownResource', segments)];
    if (method === 'GET') return resource;
    if (method === 'PUT') return this.handleUpdate(request, id, resource);
    if (method === 'POST') return [createErrorItem('unknownMethod', segments)];
    this.deleteResource(id);
    return [{ success: `/${segments.join('/')} deleted` }];
  }

  protected notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  protected handleCreate({ segments, body }: ResourceRequest): ResultItem[] {
    const { data } = this.options.schema.safeParse(body);
    if (!data) return [createErrorItem('invalidValue', segments, body)];
    if (this.getCapacity().available <= 0) return [createErrorItem(this.options.fullError, segments)];
    return [{ success: { id: this.setResource(data) } }];
  }

  private handleUpdate({ segments, body }: ResourceRequest, id: string, resource: Resource): ResultItem[] {
    const { data } = this.options.schema.safeParse({ ...resource, ...body });
    if (!data) return [createErrorItem('invalidValue', segments, body)];
    this.setResource(data, id);
    return Object.entries(body).map(([name, value]) => createSuccessItem([...segments, name], value));
  }
}
