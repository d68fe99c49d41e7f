import { z } from 'zod';

import { createTextSchema } from '../../core/format/text';

const MAX_TRACKING_TEXT_LENGTH = 100;
const MAX_TRACKING_URL_LENGTH = 2000;
const MAX_NOTE_LENGTH = 5000;

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const WEB_URL_PATTERN = /^https?:\/\/[^\s<>"/?#\\]+\.[^\s<>"]+$/i;

function addMissingScheme(url: string): string {
  return url === '' || SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

export const trackingFormSchema = z.object({
  carrier: createTextSchema(MAX_TRACKING_TEXT_LENGTH),
  number: createTextSchema(MAX_TRACKING_TEXT_LENGTH),
  url: z
    .string()
    .trim()
    .transform(addMissingScheme)
    .pipe(createTextSchema(MAX_TRACKING_URL_LENGTH))
    .refine(
      url => url === '' || WEB_URL_PATTERN.test(url),
      'Enter a web address, such as https://carrier.com/track',
    )
    .transform(url => url || null),
});
export type TrackingFormValues = z.input<typeof trackingFormSchema>;

export const noteFormSchema = z.object({
  body: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Enter a note'),
  isCustomerNote: z.boolean(),
});
