import { getPartName } from '@/domain/build'
import type { Formatter } from '@/domain/formatter'
import { formatLapTime } from '@/domain/lapTime'
import { getVehicleTitle } from '@/domain/vehicle'
import { account } from '@/lang/en/account'
import type { Translate } from '@/lang/i18n'
import type { TypedDraft } from '@/store/recordTypes'
import type { StoredRecord } from '@/store/storedRecord'
import { joinLabels } from '@/utils/joinLabels'

const isTranslatedField = (field: string): field is keyof typeof account.attention.fields =>
  Object.hasOwn(account.attention.fields, field)

export const describeCause = (translate: Translate, stored: StoredRecord): string => {
  const { rejectionCause = 'invalid_data', rejectedField = '' } = stored
  return rejectionCause === 'invalid_data' && isTranslatedField(rejectedField)
    ? translate('account.attention.invalidField', {
        field: translate(`account.attention.fields.${rejectedField}`),
      })
    : translate(`account.attention.causes.${rejectionCause}`)
}

export const describeRecord = (
  translate: Translate,
  { formatDate, locale }: Formatter,
  { type, record }: TypedDraft,
): string => {
  switch (type) {
    case 'vehicle':
      return getVehicleTitle(record, locale)
    case 'buildPart':
      return getPartName(record, locale)
    case 'track':
      return record.name
    case 'lap':
      return joinLabels([formatLapTime(record.timeMs), formatDate(record.date)])
    case 'serviceEntry':
      return joinLabels([translate(`common.serviceTypes.${record.type}`), formatDate(record.date)])
    default:
      return translate(`account.recordTypes.${type}`)
  }
}
