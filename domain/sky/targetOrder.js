// Padding puts "G80" before "G100". localeCompare could do that, but needs Intl and is slow on Hermes.
const createSortKey = (name) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'))

/** A copy of `targets` in order of name, ignoring case and comparing numbers by value. */
export function sortTargetsByName(targets) {
  return targets
    .map((target) => ({ target, key: createSortKey(target.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ target }) => target)
}
