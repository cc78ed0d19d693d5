const MAX_REFERENCE_COUNT = 5

const isSameGrid = (first, second) =>
  first.startMHz === second.startMHz &&
  first.stepMHz === second.stepMHz &&
  first.binCount === second.binCount

/** Keeps the first reference of each frequency grid, and MAX_REFERENCE_COUNT at most. */
function pruneReferences(references) {
  return references
    .filter(
      (reference, index) =>
        references.findIndex(
          ({ id, grid }) => id === reference.id || isSameGrid(grid, reference.grid)
        ) === index
    )
    .slice(0, MAX_REFERENCE_COUNT)
}

/** Both functions return the references newest first. */
export function addReference(references, newReference) {
  return pruneReferences([newReference, ...references])
}

export function mergeReferences(firstReferences, secondReferences) {
  const references = [...firstReferences, ...secondReferences]
  return pruneReferences(
    references.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
  )
}
