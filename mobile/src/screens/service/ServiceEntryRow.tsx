import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'

import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { ServiceEntry } from '@/domain/records'
import { SERVICE_TYPE_ICONS } from '@/screens/service/serviceTypeIcons'
import { joinLabels } from '@/utils/joinLabels'

interface ServiceEntryRowProps {
  entry: ServiceEntry
}

const ServiceEntryRow = ({ entry }: ServiceEntryRowProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatDate, formatMoney, formatQuantity } = useFormatter()

  const title = translate(`common.serviceTypes.${entry.type}`)
  const subtitle = joinLabels([
    formatDate(entry.date, 'monthDay'),
    !!entry.odometerKm && formatQuantity('distance', entry.odometerKm),
  ])
  const cost = entry.costCents === null ? '' : formatMoney(entry.costCents)
  const attachmentLabel = entry.attachmentUri && translate('service.bill.attached')
  // These two types say nothing about the work, so the row shows the start of the notes.
  const summary = entry.type === 'repair' || entry.type === 'other' ? entry.notes : ''

  return (
    <ListRow
      aria-label={[title, subtitle, summary, cost, attachmentLabel].filter(Boolean).join(', ')}
      icon={SERVICE_TYPE_ICONS[entry.type]}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ServiceEntry', { entryId: entry.id })}
      detail={
        (cost || entry.attachmentUri) && (
          <Row gap="sm">
            {entry.attachmentUri && <Icon name="paperclip" size={18} color="textSecondary" />}
            {cost ? <Text variant="figureSmall">{cost}</Text> : null}
          </Row>
        )
      }
    >
      {summary ? (
        <Text variant="secondary" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
    </ListRow>
  )
}

export default memo(ServiceEntryRow)
