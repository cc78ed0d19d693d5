// Directory operations for the stand-in file systems, which keep a flat map from path to content.

export function filterDescendantPaths(paths, directoryPath) {
  return paths.filter((path) => path.startsWith(`${directoryPath}/`))
}

export function listChildNames(paths, directoryPath) {
  const names = filterDescendantPaths(paths, directoryPath).map(
    (path) => path.slice(directoryPath.length + 1).split('/')[0]
  )
  return [...new Set(names)]
}
