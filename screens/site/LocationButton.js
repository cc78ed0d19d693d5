import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button.js'
import { Notice } from '../../components/Notice.js'
import { useSiteStore } from '../../hooks/useStores.js'

/** Takes one location fix and passes the site to `onLocate`, or says why there is none. */
export function LocationButton({ onLocate }) {
  const { t } = useTranslation('sky')
  const { isLocating, errorCode, locateSite, cancelLocating } = useSiteStore((state) => state)

  useEffect(() => cancelLocating, [cancelLocating])

  function requestFix() {
    locateSite().then((site) => site && onLocate(site))
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t(isLocating ? 'site.locating' : 'site.locate')}
        isBusy={isLocating}
        onPress={requestFix}
      />
      {errorCode && (
        <Notice
          tone="amber"
          title={t(`site.locationErrors.${errorCode}.title`)}
          message={t(`site.locationErrors.${errorCode}.message`)}
        />
      )}
    </>
  )
}
