import { countOccurrences } from '../text';
import { assertWithinLimit } from './limits';

export interface MarkupFragment {
  lineNumber: number;
  /** The source text from the element's start tag to the next one of its name. */
  content: string;
}

const CHARACTER_REFERENCE = /&(?:apos|quot|#\d{1,5}|#x[\da-f]{1,4});/gi;

/** With one fragment a record, a long file is parsed in steps and damage affects one record. */
export function splitRecords(text: string, startTag: RegExp): MarkupFragment[] {
  const [preamble = '', ...contents] = text.split(startTag);
  assertWithinLimit('rows', contents.length);

  let nextLineNumber = 1 + countOccurrences(preamble, '\n');
  return contents.map((content) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += countOccurrences(content, '\n');
    return { lineNumber, content };
  });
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
