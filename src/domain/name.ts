import { z } from 'zod/v3';

export const MAX_NAME_LENGTH = 60;

/** A user-entered name of a schedule, profile or account. It may be empty. */
export const nameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);
