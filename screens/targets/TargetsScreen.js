import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import { Button } from '../../components/Button.js'
import { ListCardSlice } from '../../components/Card.js'
import { EmptyState } from '../../components/EmptyState.js'
import { IconButton } from '../../components/IconButton.js'
import { Screen } from '../../components/Screen.js'
import { TabHeader } from '../../components/ScreenHeader.js'
import { SectionTitle } from '../../components/Section.js'
import { MissingSiteNotice } from '../../components/sky/PointingSummary.js'
import { useDeferredTime } from '../../components/sky/useDeferredTime.js'
import { isInProgress } from '../../domain/journal/summary.js'
import { sortTargetsByName } from '../../domain/sky/targetOrder.js'
import { useBands } from '../../hooks/useBands.js'
import { useJournalStore, useLibraryStore, useSettingsStore } from '../../hooks/useStores.js'
import { BrightSourceList } from './BrightSourceList.js'
import { TargetRow } from './TargetRow.js'
import { TargetSheet } from './TargetSheet.js'
import { UndoSnackbar } from './UndoSnackbar.js'

// The bottom padding lets the last row scroll clear of the Undo bar.
const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 72 }

function SavedTargetsHeader({ hasSite }) {
  const { t } = useTranslation('targets')
  return (
    <View className="gap-4 pb-2.5">
      {!hasSite && <MissingSiteNotice message={t('missingSite')} />}
      <SectionTitle>{t('saved')}</SectionTitle>
    </View>
  )
}

export function TargetsScreen({ navigation }) {
  const { t } = useTranslation('targets')
  const targets = useLibraryStore((state) => state.targets)
  const saveTarget = useLibraryStore((state) => state.saveTarget)
  const deleteTarget = useLibraryStore((state) => state.deleteTarget)
  const site = useSettingsStore((state) => state.settings.site)
  const isSessionInProgress = useJournalStore((state) => state.summaries.some(isInProgress))
  const bands = useBands()
  const timeMs = useDeferredTime()
  const [openTarget, setOpenTarget] = useState(null)
  const [deletedTargets, setDeletedTargets] = useState([])
  const sortedTargets = useMemo(() => sortTargetsByName(targets), [targets])

  const getBandName = (target) => bands.find(({ id }) => id === target.defaultBandId)?.name
  const addTarget = () => navigation.navigate('TargetForm')

  const runAction = useCallback(
    (actionName, target) => {
      setOpenTarget(actionName === 'open' ? target : null)
      if (actionName === 'edit') {
        navigation.navigate('TargetForm', { targetId: target.id })
      } else if (actionName === 'observe' && isSessionInProgress) {
        navigation.navigate('Live')
      } else if (actionName === 'observe') {
        navigation.navigate('NewSession', { targetId: target.id })
      } else if (actionName === 'delete') {
        deleteTarget(target.id)
        setDeletedTargets((earlierTargets) => [...earlierTargets, target])
      }
    },
    [navigation, isSessionInProgress, deleteTarget]
  )

  function renderTarget({ item: target, index }) {
    return (
      <ListCardSlice isFirst={index === 0} isLast={index === sortedTargets.length - 1}>
        <TargetRow
          target={target}
          bandName={getBandName(target)}
          site={site}
          timeMs={timeMs}
          onAction={runAction}
        />
      </ListCardSlice>
    )
  }

  return (
    <Screen
      tab="Targets"
      isScrollable={false}
      header={
        <TabHeader title={t('title')}>
          <IconButton
            variant="primary"
            icon="add"
            label={t('add')}
            hasHaptics
            onPress={addTarget}
          />
        </TabHeader>
      }
    >
      <FlatList
        data={sortedTargets}
        renderItem={renderTarget}
        windowSize={7}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          targets.length > 0 ? <SavedTargetsHeader hasSite={Boolean(site)} /> : null
        }
        ListEmptyComponent={
          <EmptyState icon="locate-outline" title={t('empty')}>
            <Button variant="secondary" label={t('form.addTitle')} onPress={addTarget} />
          </EmptyState>
        }
        ListFooterComponent={
          <View className="pt-3">
            <BrightSourceList />
          </View>
        }
      />
      <UndoSnackbar
        deletedTargets={deletedTargets}
        onUndo={() => deletedTargets.forEach((target) => saveTarget(target))}
        onDismiss={() => setDeletedTargets([])}
      />
      {openTarget && (
        <TargetSheet
          target={openTarget}
          bandName={getBandName(openTarget)}
          site={site}
          isSessionInProgress={isSessionInProgress}
          onAction={runAction}
          onClose={() => setOpenTarget(null)}
        />
      )}
    </Screen>
  )
}
