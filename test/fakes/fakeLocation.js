export const MUNICH_SITE = { latDeg: 48.145, lonDeg: 11.607, heightM: 520 }

export function createFakeLocation() {
  return { getCurrentSite: async () => ({ site: MUNICH_SITE }) }
}
