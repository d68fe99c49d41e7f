import type { Product } from '../../../src/features/products/products.schema';

type DescriptionFields = Pick<Product, 'description' | 'descriptionFormat' | 'descriptionText'>;

const PLAIN_TAG_PATTERN = /<\/?p>|<br\s*\/?>/gi;

/** Covers the entities that `encodeDescription` and the fixtures contain. */
function decodeEntities(html: string): string {
  return html.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

function convertToText(html: string): string {
  const text = html
    .replace(/<\/(p|h\d|ul|ol|table)>\s*/gi, '\n\n')
    .replace(/(<br\s*\/?>|<\/(li|tr)>)\n?/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<[^>]*>/g, '');
  return decodeEntities(text).trim();
}

export function serializeDescription(html: string): DescriptionFields {
  const descriptionText = convertToText(html);
  const hasMarkup = /\[|<[a-z!/]/i.test(html.replace(PLAIN_TAG_PATTERN, ''));
  return hasMarkup
    ? { description: html, descriptionFormat: 'html', descriptionText }
    : { description: descriptionText, descriptionFormat: 'text', descriptionText };
}

export function encodeDescription(description: string, format: 'text' | 'html'): string {
  if (format === 'html') return description;
  return description.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
