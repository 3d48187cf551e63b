import type { Verdict } from '../../bank/matching/line-match';
import type { ReviewLine } from '../../bank/matching/review';
import { formatCount } from '../../ledger/labels';

interface ReviewSection {
  title: string;
  statuses: readonly Verdict['status'][];
  isCollapsible: boolean;
}

export type ReviewItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'toggle'; title: string; label: string; isExpanded: boolean }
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
  const otherLines = lines.filter(({ assignment }) => assignment === null);
  if (!isCollapsible || otherLines.length === 0) return [heading, ...listLineItems(lines)];

  const label = formatToggleLabel(title, otherLines);
  const toggle: ReviewItem = { type: 'toggle', key: `toggle:${title}`, title, label, isExpanded };
  // A line that will be recorded is never hidden.
  return [heading, toggle, ...listLineItems(isExpanded ? lines : assignedLines)];
}

/** Unmatched money in is counted separately, since it may be a rent. */
function formatToggleLabel(title: string, lines: readonly ReviewLine[]): string {
  const label = `${formatCount(lines.length, 'line')} ${title.toLowerCase()}`;
  const moneyInCount = lines.filter(
    ({ line, verdict }) => verdict.status === 'unmatched' && line.amountMinor > 0,
  ).length;
  return moneyInCount === 0 ? label : `${label}, ${moneyInCount} with money in`;
}

/** Money in comes first, so that an unrecognised rent is not lost among purchases. */
function listLineItems(lines: readonly ReviewLine[]): ReviewItem[] {
  return [
    ...lines.filter(({ line }) => line.amountMinor > 0),
    ...lines.filter(({ line }) => line.amountMinor <= 0),
  ].map((reviewLine) => ({ type: 'line', key: reviewLine.line.key, reviewLine }));
}
