import { bisector } from 'd3-array'

import { findBinRange, getGridRange, getLowerEdge, getUpperEdge, sliceGrid } from './grid.js'
import { resampleIntegrations } from './integration.js'

// The line search ignores the edges of a band, so a step this close to one does not count as blending.
const EDGE_FRACTION = 0.05
const STEP_TOLERANCE = 0.01

const findFirstRegionAbove = bisector((region) => region.maxMHz).right

/** The regions in the ascending list `regions` that overlap `range`. */
function findOverlappingRegions(regions, { minMHz, maxMHz }) {
  const fromIndex = findFirstRegionAbove(regions, minMHz)
  let toIndex = fromIndex
  while (toIndex < regions.length && regions[toIndex].minMHz < maxMHz) toIndex++
  return regions.slice(fromIndex, toIndex)
}

/** Inserts a region on the grid of `owner` for every part of its range that `regions` leaves free. */
function claimFreeRanges(regions, owner) {
  const ownerRange = getGridRange(owner)
  const boundaries = [
    ...findOverlappingRegions(regions, ownerRange),
    { minMHz: ownerRange.maxMHz, maxMHz: ownerRange.maxMHz },
  ]
  let minMHz = ownerRange.minMHz
  for (const boundary of boundaries) {
    const freeRange = { minMHz, maxMHz: boundary.minMHz }
    const { fromIndex, toIndex } = findBinRange(owner, freeRange)
    if (freeRange.minMHz < freeRange.maxMHz && fromIndex < toIndex) {
      const region = { ...freeRange, grid: sliceGrid(owner, fromIndex, toIndex), sources: [] }
      regions.splice(findFirstRegionAbove(regions, minMHz), 0, region)
    }
    minMHz = boundary.maxMHz
  }
}

/** True when averaging `source` into `region` leaves a step in the region's interior. */
function leavesStep(source, { minMHz, maxMHz, grid }) {
  const marginMHz = (maxMHz - minMHz) * EDGE_FRACTION
  const isInterior = (edgeMHz) => edgeMHz > minMHz + marginMHz && edgeMHz < maxMHz - marginMHz
  const isCoarser = source.stepMHz > grid.stepMHz * (1 + STEP_TOLERANCE)
  return isCoarser || isInterior(getLowerEdge(source)) || isInterior(getUpperEdge(source))
}

function combineSources(region) {
  const { sources, grid } = region
  if (sources.length === 1 && sources[0].binCount === grid.binCount) return sources[0]
  const combined = resampleIntegrations(sources, grid)
  // The parts into which storage splits one passband join without a step.
  combined.isBlended ||=
    combined.passbands.length > 1 && sources.some((source) => leavesStep(source, region))
  return combined
}

/**
 * Combines integrations by frequency into an ascending list without overlaps. Where several cover a
 * frequency, the finest grid is used. One that overlaps no other is returned itself, not a copy.
 */
export function mergeIntegrations(integrations) {
  const regions = []
  const finestFirst = [...integrations].sort(
    (first, second) => first.stepMHz - second.stepMHz || second.frameCount - first.frameCount
  )
  for (const integration of finestFirst) claimFreeRanges(regions, integration)

  for (const integration of integrations) {
    // Neighbouring hops touch, so each source is narrowed by more than the rounding of its edges.
    const insetMHz = integration.stepMHz / 4
    const { minMHz, maxMHz } = getGridRange(integration)
    const innerRange = { minMHz: minMHz + insetMHz, maxMHz: maxMHz - insetMHz }
    for (const region of findOverlappingRegions(regions, innerRange))
      region.sources.push(integration)
  }
  return regions.map(combineSources)
}
