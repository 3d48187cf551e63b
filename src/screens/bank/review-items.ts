import type { Verdict } from '../../bank/matching/line-match';
import type { ReviewLine } from '../../bank/matching/review';

interface ReviewSection {
  title: string;
  statuses: readonly Verdict['status'][];
  isCollapsible: boolean;
}

export type ReviewItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'toggle'; title: string; isExpanded: boolean; lineCount: number }
  | { type: 'line'; reviewLine: ReviewLine }
);

/** Lines are grouped by verdict, not by decision, so that none moves when it is ticked. */
const SECTIONS: readonly ReviewSection[] = [
  { title: 'To check', statuses: ['ambiguous', 'suggested'], isCollapsible: false },
  { title: 'Matched', statuses: ['ticked'], isCollapsible: false },
  { title: 'Already recorded', statuses: ['recorded'], isCollapsible: false },
  { title: 'Already imported', statuses: ['imported'], isCollapsible: true },
  { title: 'Left out', statuses: ['unmatched'], isCollapsible: true },
];

export function listReviewItems(
  lines: readonly ReviewLine[],
  expandedTitles: readonly string[],
): ReviewItem[] {
  return SECTIONS.flatMap((section) =>
    listSectionItems(section, lines, expandedTitles.includes(section.title)),
  );
}

function listSectionItems(
  { title, statuses, isCollapsible }: ReviewSection,
  allLines: readonly ReviewLine[],
  isExpanded: boolean,
): ReviewItem[] {
  const lines = allLines.filter(({ verdict }) => statuses.includes(verdict.status));
  if (lines.length === 0) return [];
  const heading: ReviewItem = { type: 'heading', key: `heading:${title}`, title };
  const assignedLines = lines.filter(({ assignment }) => assignment !== null);
  const lineCount = lines.length - assignedLines.length;
  if (!isCollapsible || lineCount === 0) return [heading, ...listLineItems(lines)];

  // A line that will be recorded is never hidden.
  const toggle: ReviewItem = {
    type: 'toggle',
    key: `toggle:${title}`,
    title,
    isExpanded,
    lineCount,
  };
  return [heading, toggle, ...listLineItems(isExpanded ? lines : assignedLines)];
}

/** Money in comes first, so that an unrecognised rent is not lost among purchases. */
function listLineItems(lines: readonly ReviewLine[]): ReviewItem[] {
  return [
    ...lines.filter(({ line }) => line.amountMinor > 0),
    ...lines.filter(({ line }) => line.amountMinor <= 0),
  ].map((reviewLine) => ({ type: 'line', key: reviewLine.line.key, reviewLine }));
}
