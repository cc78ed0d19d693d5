import { useState } from 'react'

/** A form's values, starting from `createInitialDraft()`. `editDraft` merges changes into them. */
export function useFormDraft(createInitialDraft) {
  const [initialDraft] = useState(createInitialDraft)
  const [draft, setDraft] = useState(initialDraft)
  return {
    draft,
    editDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
  }
}
