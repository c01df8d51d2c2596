export type CandidateRule<Candidate> = (candidate: Candidate) => boolean;

/** Returns the candidate that satisfies the most rules; of several, the first. */
export function selectBestCandidate<Candidate>(
  candidates: Candidate[],
  rules: CandidateRule<Candidate>[],
): Candidate | null {
  const matchCounts = candidates.map((candidate) => rules.filter((rule) => rule(candidate)).length);
  const maxMatchCount = matchCounts.reduce((max, matchCount) => Math.max(max, matchCount), 0);
  return candidates[matchCounts.indexOf(maxMatchCount)] ?? null;
}
