import { collapseWhitespace } from './text';

/** Returns `text` as one paragraph, cut with an ellipsis after `maxLength` Unicode code points. */
export function createExcerpt(text: string, maxLength: number): string {
  const characters = [...collapseWhitespace(text)];
  const excerpt = characters.slice(0, maxLength).join('');
  return characters.length > maxLength ? `${excerpt.trimEnd()}…` : excerpt;
}
