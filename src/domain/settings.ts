import { z } from 'zod/v3';

export const appSettingsSchema = z.object({
  iftttOnlyMode: z.boolean().default(false),
  intentsEnabled: z.boolean().default(true),
  /** The user has seen every step of the permission gate. */
  permissionGateCompleted: z.boolean().default(false),
  /** The values that Android last reported, so that a change can be logged. */
  overlayGranted: z.boolean().default(false),
  batteryExempt: z.boolean().default(false),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
