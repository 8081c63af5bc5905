import { dequal } from 'dequal';
import { useState } from 'react';
import type { z } from 'zod/v3';

export interface Form<Values> {
  values: Values;
  /** The message for each invalid field. Empty until the first `validateValues`. */
  errors: Partial<Record<keyof Values, string>>;
  hasChanges: boolean;
  updateValues: (changes: Partial<Values>) => void;
  /** Returns the parsed values, or null if a field is invalid. */
  validateValues: () => Values | null;
  /** Replaces the values and the baseline of `hasChanges`. */
  resetValues: (values: Values) => void;
}

export function useForm<Values extends object>(
  schema: z.ZodType<Values>,
  initialValues: Values | (() => Values),
): Form<Values> {
  const [baseline, setBaseline] = useState(initialValues);
  const [values, setValues] = useState(baseline);
  const [wasValidated, setWasValidated] = useState(false);
  const issues = (wasValidated && schema.safeParse(values).error?.issues) || [];

  return {
    values,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    hasChanges: !dequal(values, baseline),
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    validateValues: () => {
      setWasValidated(true);
      return schema.safeParse(values).data ?? null;
    },
    resetValues: (newValues) => {
      setBaseline(newValues);
      setValues(newValues);
    },
  };
}
