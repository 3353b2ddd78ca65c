import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { z } from 'zod';
import { tCommon } from '@/i18n/common';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (!issue.input) return tCommon('fieldRequired');
  if (issue.code === 'invalid_format' && issue.format === 'email') return tCommon('fieldEmail');
  if (issue.code === 'too_small') return tCommon('fieldTooSmall');
  if (issue.code !== 'too_big') return tCommon('fieldInvalid');
  return issue.origin === 'string'
    ? tCommon('fieldTooLong', { limit: String(issue.maximum) })
    : tCommon('fieldTooLarge');
}

z.config({ customError: describeIssue });

function trimStrings<Values extends FieldValues>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.trim() : value,
  ]);
  return Object.fromEntries(entries);
}

/** A form validated by `schema`, normally a request body from `@varanda/api/validation`. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const resolver = zodResolver(schema);
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, ...rest) => resolver(trimStrings(values), ...rest),
  });
}
