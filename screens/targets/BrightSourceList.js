import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { Icon } from '../../components/Icon.js'
import { Row } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { listUnsavedSources } from '../../domain/sky/brightSources.js'
import { useLibraryStore } from '../../hooks/useStores.js'

/** The bright radio sources that are not saved yet. One tap saves a source as a target. */
export function BrightSourceList() {
  const { t } = useTranslation('targets')
  const targets = useLibraryStore((state) => state.targets)
  const saveTarget = useLibraryStore((state) => state.saveTarget)
  const sources = listUnsavedSources(targets)
  if (sources.length === 0) return null

  return (
    <Section title={t('brightSources')}>
      <ListCard>
        {sources.map(({ id, raDeg, decDeg }) => {
          const name = t(`sources.${id}.name`)
          const description = t(`sources.${id}.description`)
          return (
            <Row
              key={id}
              title={name}
              subtitle={description}
              trailing={<Icon name="add-circle-outline" size={24} color="secondary" />}
              aria-label={t('addSource', { name })}
              hasHaptics
              onPress={() => saveTarget({ name, raDeg, decDeg, note: description })}
            />
          )
        })}
      </ListCard>
    </Section>
  )
}
