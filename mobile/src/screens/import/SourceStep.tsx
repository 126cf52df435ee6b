import Badge from '@/components/Badge'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import TextField from '@/components/form/TextField'
import IconTile from '@/components/IconTile'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { getVehicleName } from '@/domain/vehicle'
import type { ImportKind } from '@/importers/types'
import PastImportList from '@/screens/import/PastImportList'
import type { ImportFailure } from '@/screens/import/useImportFlow'

const MAX_PASTED_LENGTH = 100_000
const PASTE_PLACEHOLDER = 'm:ss.sss'

const APP_NAMES: Record<ImportKind, string[]> = {
  laps: ['RaceChrono', 'TrackAddict', 'Harry’s LapTimer', 'AiM RaceStudio'],
  serviceEntries: ['Fuelly', 'Fuelio', 'Drivvo', 'LubeLogger'],
}

interface SourceStepProps {
  vehicle: Vehicle
  kind: ImportKind
  failure: ImportFailure | null
  pastedText: string
  onChangePastedText: (text: string) => void
  onPreviewText: () => void
  onChooseFile: () => void
}

const SourceStep = ({
  vehicle,
  kind,
  failure,
  pastedText,
  onChangePastedText,
  onPreviewText,
  onChooseFile,
}: SourceStepProps) => {
  const translate = useTranslate()
  const hasPastedText = pastedText.trim() !== ''

  return (
    <Screen
      title={translate(`transfer.import.title.${kind}`)}
      footer={
        <>
          {failure && (
            <Banner tone="error" message={translate(`transfer.import.failures.${failure}`)} />
          )}
          {hasPastedText && (
            <Button label={translate('transfer.import.previewPasted')} onPress={onPreviewText} />
          )}
          <Button
            label={translate('transfer.import.chooseFile')}
            icon="folder-open-outline"
            variant={hasPastedText ? 'secondary' : 'primary'}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <Card>
        <Row>
          <IconTile icon="tray-arrow-down" color="accentText" />
          <Stack fill>
            <Text variant="title">{translate(`transfer.import.headline.${kind}`)}</Text>
          </Stack>
        </Row>
        <Text color="textSecondary">
          {translate('transfer.import.introduction', { vehicle: getVehicleName(vehicle) })}
        </Text>
        <Row gap="sm" wrap>
          {[...APP_NAMES[kind], translate('transfer.import.spreadsheet')].map((name) => (
            <Badge key={name} label={name} />
          ))}
        </Row>
        <Text variant="caption">{translate(`transfer.import.spreadsheetHint.${kind}`)}</Text>
      </Card>
      {kind === 'laps' && (
        <TextField
          label={translate('transfer.import.pasteLabel')}
          labelDetail={translate('transfer.import.pasteHint')}
          placeholder={PASTE_PLACEHOLDER}
          value={pastedText}
          onChangeText={onChangePastedText}
          maxLength={MAX_PASTED_LENGTH}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          multiline
        />
      )}
      <PastImportList vehicleId={vehicle.id} />
    </Screen>
  )
}

export default SourceStep
