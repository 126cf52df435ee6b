import { useState } from 'react'

import OptionSheet from '@/components/OptionSheet'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getVehicleTitle } from '@/domain/vehicle'
import AttentionCard, { type AttentionAction } from '@/screens/account/AttentionCard'
import { describeCause, describeRecord } from '@/screens/account/rejectedRecordText'
import { useOpenRecordForm } from '@/screens/account/useOpenRecordForm'
import { useResolution } from '@/screens/account/useResolution'
import { useRecords } from '@/store/recordHooks'
import { getVehicleId, type TypedDraft } from '@/store/recordTypes'
import { isDeletedOnServer, type StoredRecord } from '@/store/storedRecord'
import {
  discardRecord,
  hasFileRejection,
  retryRecord,
  saveRecordAsCopy,
} from '@/sync/rejectedRecords'
import { joinLabels } from '@/utils/joinLabels'

interface RejectedRecordCardProps {
  stored: StoredRecord
}

const RejectedRecordCard = ({ stored }: RejectedRecordCardProps) => {
  const openRecordForm = useOpenRecordForm()
  const translate = useTranslate()
  const formatter = useFormatter()
  const vehicles = useRecords('vehicle')
  const { runResolution, createDiscardAction } = useResolution()
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false)

  // A tombstone is never rejected, so `record` is present.
  const draft = stored as TypedDraft
  const vehicleId = getVehicleId(stored.record)
  const vehicle = vehicles.find(({ id }) => id === vehicleId)
  const needsVehicle = isDeletedOnServer(stored) && vehicleId !== null && !vehicle
  const canBeCopied = !needsVehicle || vehicles.length > 0

  const saveCopy = (targetVehicleId?: string) =>
    runResolution(
      (database) => saveRecordAsCopy(database, stored, targetVehicleId),
      translate('account.attention.saved'),
    )

  const getKeepActions = (): AttentionAction[] => {
    if (isDeletedOnServer(stored)) {
      const onPress = () => (needsVehicle ? setIsChoosingVehicle(true) : saveCopy())
      return canBeCopied ? [{ label: translate('account.attention.saveAsCopy'), onPress }] : []
    }
    return [
      { label: translate('common.edit'), onPress: () => openRecordForm(draft) },
      {
        label: translate('common.retry'),
        onPress: () => runResolution((database) => retryRecord(database, stored)),
      },
    ]
  }

  const discard = createDiscardAction(
    hasFileRejection(stored) ? 'removeFile' : 'discard',
    (database) => discardRecord(database, stored),
  )
  const typeLabel = translate(`account.recordTypes.${stored.type}`)
  const cause = describeCause(translate, stored)

  return (
    <>
      <AttentionCard
        type={stored.type}
        title={describeRecord(translate, formatter, draft)}
        subtitle={joinLabels([typeLabel, vehicle && getVehicleTitle(vehicle, formatter.locale)])}
        cause={canBeCopied ? cause : `${cause} ${translate('account.attention.needsVehicle')}`}
        actions={[...getKeepActions(), discard]}
      />
      {isChoosingVehicle && (
        <OptionSheet
          label={translate('account.attention.chooseVehicle')}
          options={vehicles.map((option) => ({
            value: option.id,
            label: getVehicleTitle(option, formatter.locale),
          }))}
          value={undefined}
          onChange={saveCopy}
          onClose={() => setIsChoosingVehicle(false)}
        />
      )}
    </>
  )
}

export default RejectedRecordCard
