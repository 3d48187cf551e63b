import { countLineBreaks } from './values/text';

export interface MarkupFragment {
  lineNumber: number;
  /** The source text between the element's start tag and its end tag. */
  content: string;
}

const CHARACTER_REFERENCE = /&(?:apos|quot|#\d{1,5}|#x[\da-f]{1,4});/gi;

/**
 * Cuts out every element named `tagName`, so that a long file is parsed in batches and a damaged
 * record costs only itself. An element without an end tag runs to the next one of its name.
 */
export function splitElements(parent: MarkupFragment, tagName: string): MarkupFragment[] {
  const text = parent.content;
  const tagPattern = new RegExp(`<(/?)(?:\\w{1,20}:)?${tagName}(?:\\s[^<>]{0,500})?>`, 'g');
  const tags = [...text.matchAll(tagPattern)];

  const fragments: MarkupFragment[] = [];
  let lineNumber = parent.lineNumber;
  let countedIndex = 0;
  tags.forEach((tag, tagIndex) => {
    if (tag[1] === '/') return;
    const startIndex = tag.index + tag[0].length;
    lineNumber += countLineBreaks(text.slice(countedIndex, startIndex));
    countedIndex = startIndex;
    fragments.push({ lineNumber, content: text.slice(startIndex, tags[tagIndex + 1]?.index) });
  });
  return fragments;
}

/** Every node at `path` in a parsed tree, in which a repeated element is an array. */
export function selectNodes(root: unknown, ...path: string[]): unknown[] {
  let nodes = [root];
  for (const name of path) nodes = nodes.flatMap((node) => getChild(node, name) ?? []);
  return nodes;
}

/** The text of the first node at `path`, or an empty string. */
export function selectText(root: unknown, ...path: string[]): string {
  let node = root;
  for (const name of path) {
    const child = getChild(node, name);
    node = Array.isArray(child) ? child[0] : child;
  }
  const text = typeof node === 'object' ? getChild(node, '#text') : node;
  return typeof text === 'string' ? decodeReferences(text.trim()) : '';
}

/** The parsers leave numeric references, and ofx-js also `&apos;` and `&quot;`. */
function decodeReferences(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(CHARACTER_REFERENCE, (reference) => {
    if (reference[1] === '#') return String.fromCharCode(Number(`0${reference.slice(2, -1)}`));
    return reference.toLowerCase() === '&apos;' ? "'" : '"';
  });
}

function getChild(node: unknown, name: string): unknown {
  if (typeof node !== 'object' || node === null) return undefined;
  return (node as Record<string, unknown>)[name];
}
