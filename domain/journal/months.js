const MONTH_KEY_LENGTH = 'YYYY-MM'.length

/**
 * Groups `summaries`, which are sorted by `startUT`, by the UT month in which they started.
 * Returns `{ key, startUT, activeSeconds, summaries }` for each month, in the same order.
 */
export function groupByMonth(summaries) {
  const months = []
  let month = null
  for (const summary of summaries) {
    const key = summary.startUT.slice(0, MONTH_KEY_LENGTH)
    if (key !== month?.key) {
      month = { key, startUT: summary.startUT, activeSeconds: 0, summaries: [] }
      months.push(month)
    }
    month.activeSeconds += summary.activeSeconds
    month.summaries.push(summary)
  }
  return months
}
