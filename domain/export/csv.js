import Papa from 'papaparse'

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff'

// Papa Parse's default pattern misses a formula that contains a line break or follows a space.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/

/**
 * Formats `rows` (arrays of cells) as RFC 4180 CSV under a header of `columnNames`. A string that
 * a spreadsheet would evaluate gets a leading apostrophe. Pass numbers as numbers, so that negative
 * ones stay numeric; null is an empty cell.
 */
export function formatCsv(columnNames, rows) {
  const text = Papa.unparse([columnNames, ...rows], { escapeFormulae: FORMULA_PATTERN })
  return `${BYTE_ORDER_MARK}${text}\r\n`
}
