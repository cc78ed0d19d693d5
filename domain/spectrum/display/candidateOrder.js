function getRank({ method, likelyInterference, isOutsideSpan }) {
  return (
    4 * Number(likelyInterference) + 2 * Number(isOutsideSpan) + Number(method !== 'integrated')
  )
}

/** The most credible first: integrated, threshold, outside the span, likely interference. */
export function sortCandidates(candidates) {
  return [...candidates].sort((first, second) => getRank(first) - getRank(second))
}
