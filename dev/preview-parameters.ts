import { z } from 'zod';

const previewParametersSchema = z.object({
  // A query string decodes the "+" of a UTC offset as a space.
  now: z
    .string()
    .transform((text) => Date.parse(text.replace(' ', '+')))
    .pipe(z.number('Expected an ISO instant such as 2027-01-12T07:30:00Z'))
    .optional(),
  sampleData: z.enum(['typical', 'ten-years']).optional(),
  notifications: z.literal('denied').optional(),
});

export type PreviewParameters = z.infer<typeof previewParametersSchema>;

export function parsePreviewParameters(queryString: string): PreviewParameters {
  const result = previewParametersSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  return result.data;
}
