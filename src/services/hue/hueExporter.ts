import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';

import type { DesiredExport } from '@/domain/bridgeExport';

import type { BridgeExporter, ExportResult } from '../bridgeExporter';
import { ConnectionError } from '../connectionError';
import { planExport } from './exportPlan';
import { readMarkedResources } from './exportResources';
import { ExportSync } from './exportSync';
import type { HueClient } from './hueClient';
import { createInstallationMark } from './ownershipMark';

const configSchema = z.object({ bridgeid: z.string(), timezone: z.string().optional() });

export class HueExporter implements BridgeExporter {
  /** Two concurrent passes would each create the resources that both found missing. */
  private readonly syncMutex = new Mutex();

  constructor(
    private readonly client: HueClient,
    private readonly installationId: string,
  ) {}

  async readTimeZoneId(): Promise<string | null> {
    const { timezone } = await this.client.readResource('/config', configSchema);
    // For an invalid username the bridge returns its public configuration instead of an error.
    if (timezone === undefined)
      throw new ConnectionError('unauthorized', 'Bridge config has no timezone field');
    return timezone === 'none' ? null : timezone;
  }

  syncExports(desiredExports: DesiredExport[]): Promise<ExportResult[]> {
    return this.syncMutex.runExclusive(async () => {
      const plans = desiredExports.map((desiredExport) => planExport(desiredExport, this.installationId));
      const actual = await readMarkedResources(this.client, createInstallationMark(this.installationId));
      return new ExportSync(this.client, plans, actual).writeDifferences();
    });
  }
}
