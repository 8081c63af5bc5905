import { z } from 'zod/v3';

const eventNameSchema = z
  .string()
  .trim()
  .regex(/^\w{1,100}$/, 'Use letters, digits and underscores only');

/** Accepts a Webhooks key, or a pasted Webhooks address that contains one. */
const keySchema = z
  .string()
  .trim()
  .transform((text) => /maker\.ifttt\.com\/(?:use|.*\/with\/key)\/([\w-]+)/i.exec(text)?.[1] ?? text)
  .pipe(z.string().regex(/^[\w-]*$/, 'Paste your Webhooks key, or the address that contains it'));

export const iftttInputSchema = z.object({
  /** An empty key keeps the stored one. */
  key: keySchema,
  startEvent: eventNameSchema,
  endEvent: eventNameSchema,
  enabled: z.boolean(),
});

export type IftttInput = z.infer<typeof iftttInputSchema>;

/** The key itself is in the secret store. */
export interface IftttConfig extends Omit<IftttInput, 'key'> {
  hasKey: boolean;
}

export const DEFAULT_IFTTT_CONFIG: IftttConfig = {
  startEvent: 'sunrise_start',
  endEvent: 'sunrise_end',
  enabled: false,
  hasKey: false,
};
