import { customAlphabet } from 'nanoid/non-secure'

// Ids name directories, so the alphabet is safe on case-insensitive file systems.
const generateRandomId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16)

export function createId() {
  return generateRandomId()
}
