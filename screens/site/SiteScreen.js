import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Columns } from '../../components/Columns.js'
import { ConfirmSheet } from '../../components/ConfirmSheet.js'
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard.js'
import { Field } from '../../components/Field.js'
import { IconButton } from '../../components/IconButton.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { Section } from '../../components/Section.js'
import { ANGLE_INPUT_PROPS, CoordinateFields } from '../../components/sky/CoordinateFields.js'
import { VisibilityCard } from '../../components/sky/VisibilityCard.js'
import { formatCoordinatePair, parseCoordinatePair } from '../../domain/sky/coordinatePairs.js'
import { formatSite, parseHeight } from '../../domain/sky/site.js'
import { useFormDraft } from '../../hooks/useFormDraft.js'
import { useSettingsStore, useSiteStore } from '../../hooks/useStores.js'
import { LocationButton } from './LocationButton.js'

function createDraft(site) {
  return {
    texts: formatCoordinatePair('geographic', site),
    heightText: site?.heightM ? String(Math.round(site.heightM)) : '',
  }
}

export function SiteScreen({ navigation }) {
  const { t } = useTranslation('sky')
  const savedSite = useSettingsStore((state) => state.settings.site)
  const updateSettings = useSettingsStore((state) => state.updateSettings)
  const cancelLocating = useSiteStore((state) => state.cancelLocating)
  const { draft, editDraft, hasChanges } = useFormDraft(() => createDraft(savedSite))
  const [hasTriedSaving, setHasTriedSaving] = useState(false)
  const [isRemoving, setIsRemoving] = useState(false)
  const isSavedRef = useRef(false)

  const coordinates = parseCoordinatePair('geographic', draft.texts, savedSite)
  const { heightM, errorCode: heightErrorCode } = parseHeight(draft.heightText)
  const site = coordinates && { ...coordinates, heightM: heightM ?? 0 }

  function handleTyping(changes) {
    // A fix that arrives later must not replace what was typed.
    cancelLocating()
    editDraft(changes)
  }

  function storeSite(nextSite) {
    if (isSavedRef.current) return
    isSavedRef.current = true
    setIsRemoving(false)
    updateSettings({ site: nextSite })
    navigation.goBack()
  }

  function submitDraft() {
    if (site && !heightErrorCode) storeSite(site)
    else setHasTriedSaving(true)
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('site.title')} subtitle={site && formatSite(site, 3)}>
          {savedSite && (
            <IconButton
              icon="trash-outline"
              label={t('site.remove')}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={<Button label={t('site.save')} onPress={submitDraft} />}
    >
      <Columns
        first={
          <>
            <AppText variant="small" color="secondary" className="px-1">
              {t('site.introduction')}
            </AppText>
            <LocationButton onLocate={(locatedSite) => editDraft(createDraft(locatedSite))} />
          </>
        }
        second={
          <>
            <Section title={t('site.coordinates')}>
              <CoordinateFields
                kind="geographic"
                texts={draft.texts}
                onChange={(texts) => handleTyping({ texts })}
                isRequiredShown={hasTriedSaving}
              />
              <Field
                {...ANGLE_INPUT_PROPS}
                label={t('site.height')}
                value={draft.heightText}
                onChangeText={(heightText) => handleTyping({ heightText })}
                error={heightErrorCode && t(`errors.${heightErrorCode}`)}
              />
            </Section>
            {site && (
              <Section title={t('site.sunCheck')}>
                <VisibilityCard subject="sun" site={site} isHorizonWarningShown={false} />
              </Section>
            )}
          </>
        }
      />
      <ConfirmSheet
        isVisible={isRemoving}
        title={t('site.removeTitle')}
        message={t('site.removeMessage')}
        confirmLabel={t('site.removeConfirm')}
        isDestructive
        onConfirm={() => storeSite(null)}
        onClose={() => setIsRemoving(false)}
      />
      <DiscardChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  )
}
