import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import ListGroup from '@/components/ListGroup'
import ListItem from '@/components/ListItem'
import ListRow from '@/components/ListRow'
import Screen, { screenStyles } from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { FORMAT_KINDS, type ParsedImport } from '@/importers/types'
import ImportQuestions from '@/screens/import/ImportQuestions'
import RecordRow from '@/screens/import/RecordRow'
import RowErrorList from '@/screens/import/RowErrorList'
import { type PreviewRecord, useImportPreview } from '@/screens/import/useImportPreview'
import { spacing } from '@/theme/metrics'

interface PreviewStepProps {
  vehicle: Vehicle
  /** Null for pasted text. */
  fileName: string | null
  parsedImport: ParsedImport
  defaultTrackId: string | undefined
  onRestart: () => void
  onImported: (importId: string) => void
}

const PreviewStep = ({
  vehicle,
  fileName,
  parsedImport,
  defaultTrackId,
  onRestart,
  onImported,
}: PreviewStepProps) => {
  const translate = useTranslate()
  const preview = useImportPreview(parsedImport, vehicle.id, defaultTrackId)
  const { plan, choices, selectedCount } = preview
  const kind = FORMAT_KINDS[parsedImport.format]
  const { ignoredColumnNames = [] } = parsedImport
  const [openQuestion] = plan.ambiguousFields
  // The records of several cars are never listed together.
  const records: PreviewRecord[] = openQuestion === 'vehicle' ? [] : plan[kind]

  const getDisabledReason = () => {
    if (openQuestion) return translate(`transfer.import.required.${openQuestion}`)
    if (selectedCount > 0) return null
    const hasDuplicates = records.some((record) => record.exclusionReason === 'duplicate')
    return translate(`transfer.import.${hasDuplicates ? 'nothingNew' : 'nothingSelected'}`)
  }
  const disabledReason = getDisabledReason()

  const handleConfirm = async () => {
    const importId = await preview.saveSelection()
    if (importId) onImported(importId)
  }

  const header = (
    <Stack style={styles.header}>
      <ListGroup>
        <ListRow
          icon={fileName === null ? 'clipboard-text-outline' : 'file-document-outline'}
          title={translate(`transfer.import.formats.${parsedImport.format}`)}
          subtitle={fileName === null ? translate('transfer.import.pastedTimes') : undefined}
          trailing={
            <IconButton
              icon="close"
              label={translate('transfer.import.chooseAnotherFile')}
              onPress={onRestart}
            />
          }
        >
          {fileName !== null && (
            <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
          )}
        </ListRow>
      </ListGroup>
      <ImportQuestions
        vehicle={vehicle}
        parsedImport={parsedImport}
        plan={plan}
        choices={choices}
        onChange={preview.updateChoices}
      />
      {ignoredColumnNames.length > 0 && (
        <Banner
          message={translate('transfer.import.ignoredColumns', {
            count: ignoredColumnNames.length,
            names: ignoredColumnNames.join(', '),
          })}
        />
      )}
      <RowErrorList errors={plan.errors} />
      {records.length > 0 && (
        <SectionHeader
          title={translate(`transfer.export.csv.${kind}`)}
          detail={translate('transfer.import.selectedCount', {
            count: selectedCount,
            total: records.length,
          })}
        />
      )}
    </Stack>
  )

  const footer = (
    <>
      {disabledReason && (
        <Text variant="secondary" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        label={
          disabledReason
            ? translate('transfer.import.confirm')
            : translate('transfer.import.confirmCount', {
                records: translate(`transfer.counts.${kind}`, { count: selectedCount }),
              })
        }
        isDisabled={disabledReason !== null}
        isLoading={preview.isSaving}
        onPress={handleConfirm}
      />
    </>
  )

  return (
    <Screen title={translate(`transfer.import.title.${kind}`)} isScrollable={false} footer={footer}>
      <FlashList
        data={records}
        extraData={preview}
        keyExtractor={(record) => String(record.index)}
        // This list also captures the touches of the track picker, a Modal in its header.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListItem isFirst={index === 0} isLast={index === records.length - 1}>
            <RecordRow
              record={item}
              isDateKnown={!plan.ambiguousFields.includes('dateOrder')}
              fallbackType={choices.fallbackType ?? 'other'}
              isSelected={preview.isSelected(item)}
              onToggle={() => preview.toggleRecord(item)}
            />
          </ListItem>
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
})

export default PreviewStep
