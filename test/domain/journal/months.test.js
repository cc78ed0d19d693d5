import { groupByMonth } from '../../../domain/journal/months.js'

const createSummary = (startUT, activeSeconds = 60) => ({ startUT, activeSeconds })

test('groupByMonth splits at UT midnight and between years', () => {
  const months = groupByMonth([
    createSummary('2026-03-01T00:00:00.000Z'),
    createSummary('2026-02-28T23:59:59.999Z'),
    createSummary('2025-02-10T12:00:00.000Z'),
  ])

  expect(months.map(({ key }) => key)).toEqual(['2026-03', '2026-02', '2025-02'])
})

test('groupByMonth totals the active time of each month', () => {
  const summaries = [
    createSummary('2026-03-20T21:00:00.000Z', 3600),
    createSummary('2026-03-02T21:00:00.000Z', 1800),
  ]

  expect(groupByMonth(summaries)).toMatchObject([{ activeSeconds: 5400, summaries }])
})
