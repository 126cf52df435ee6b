import { useNavigation } from '@react-navigation/native'

import Button from '@/components/Button'
import HeroPanel from '@/components/HeroPanel'
import IconButton from '@/components/IconButton'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Statistic from '@/components/Statistic'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import BillPreview from '@/screens/service/BillPreview'
import { useRecord } from '@/store/recordHooks'

const ServiceEntryScreen = ({ route }: RouteProps<'ServiceEntry'>) => {
  const { entryId } = route.params
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatDate, formatMoney, formatQuantity } = useFormatter()
  const { deleteWithUndo } = useRecordActions()
  const entry = useRecord('serviceEntry', entryId)

  if (!entry) {
    return <MissingRecordScreen />
  }

  const { costCents, shop, notes, attachmentUri } = entry
  // odometerKm=0 means that the reading is unknown.
  const odometerKm = entry.odometerKm || null
  const openForm = () => navigation.navigate('EditServiceEntry', { entryId })
  const deleteEntry = () => {
    navigation.goBack()
    deleteWithUndo([{ type: 'serviceEntry', id: entryId }], translate('service.entryDeleted'))
  }

  return (
    <Screen
      title={translate(`common.serviceTypes.${entry.type}`)}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={translate('service.editEntry')}
            onPress={openForm}
          />
          <IconButton
            icon="trash-can-outline"
            label={translate('service.deleteEntry')}
            onPress={deleteEntry}
          />
        </>
      }
    >
      <HeroPanel>
        <Stack>
          <Statistic
            label={translate('common.date')}
            value={formatDate(entry.date)}
            variant="figureLarge"
          />
          {(odometerKm !== null || costCents !== null) && (
            <Row wrap gap="xl" rowGap="md">
              {odometerKm !== null && (
                <Statistic
                  label={translate('common.odometer')}
                  value={formatQuantity('distance', odometerKm)}
                  variant="figureMedium"
                />
              )}
              {costCents !== null && (
                <Statistic
                  label={translate('service.cost')}
                  value={formatMoney(costCents)}
                  variant="figureMedium"
                />
              )}
            </Row>
          )}
        </Stack>
      </HeroPanel>
      {shop || notes ? (
        <ListGroup>
          {shop ? (
            <ListRow icon="storefront-outline" title={shop} subtitle={translate('service.shop')} />
          ) : null}
          {notes ? (
            <ListRow icon="note-text-outline" title={translate('common.notes')} subtitle={notes} />
          ) : null}
        </ListGroup>
      ) : null}
      {attachmentUri ? (
        <>
          <SectionHeader title={translate('service.bill.title')} />
          <BillPreview fileName={attachmentUri} isExpanded />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="paperclip"
          label={translate('service.bill.attach')}
          onPress={openForm}
        />
      )}
    </Screen>
  )
}

export default ServiceEntryScreen
