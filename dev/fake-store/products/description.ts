import type { Product } from '../../../src/features/products/products.schema';

type DescriptionFields = Pick<Product, 'description' | 'descriptionFormat' | 'descriptionText'>;

const PLAIN_TAG_PATTERN = /<\/?p>|<br\s*\/?>/gi;

/** A closing tag, a name with an underscore, or a tag with attributes. "[M]" is text. */
const SHORTCODE_TAG_PATTERN = /\[(\/[\w-]+|\w+_[^\]]*|[\w-]+ [^\]]*\w=[^\]]*)\]/g;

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

export function detectDescriptionFormat(html: string): Product['descriptionFormat'] {
  return /\[|<[a-z!/?]/i.test(html.replace(PLAIN_TAG_PATTERN, ' ')) ? 'html' : 'text';
}

export function serializeDescription(html: string): DescriptionFields {
  const descriptionText = convertToText(html.replace(SHORTCODE_TAG_PATTERN, ''));
  return detectDescriptionFormat(html) === 'html'
    ? { description: html, descriptionFormat: 'html', descriptionText }
    : { description: descriptionText, descriptionFormat: 'text', descriptionText };
}

export function encodeDescription(description: string, format: 'text' | 'html'): string {
  if (format === 'html') return description;
  return description.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
