import { useNavigation } from '@react-navigation/native'

import Badge from '@/components/Badge'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { calculatePartCostCents } from '@/domain/build'
import type { BuildPart, PartState } from '@/domain/records'
import type { RouteProps } from '@/navigation/types'
import InstallHistory from '@/screens/build/InstallHistory'
import PartNotices from '@/screens/build/PartNotices'
import PartOverviewCard from '@/screens/build/PartOverviewCard'
import { usePartActions } from '@/screens/build/usePartActions'
import { useRecord } from '@/store/recordHooks'
import type { Tone } from '@/theme/colors'

const STATE_TONES: Record<PartState, Tone> = {
  planned: 'neutral',
  purchased: 'warning',
  installed: 'success',
  removed: 'neutral',
}

const BuildPartDetail = ({ part }: { part: BuildPart }) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatMoney } = useFormatter()
  const { saveRecords } = useRecordActions()
  const { stateAction, deleteAction } = usePartActions(part)
  const { vehicleId, catalogPartId, priceCents } = part

  const deletePart = () => {
    navigation.goBack()
    deleteAction.onPress()
  }

  return (
    <Screen
      title={translate('build.part')}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={translate('build.editPart')}
            onPress={() => navigation.navigate('PartForm', { vehicleId, partId: part.id })}
          />
          <IconButton {...deleteAction} onPress={deletePart} />
        </>
      }
      footer={
        <>
          {part.state === 'planned' && (
            <Button
              variant="secondary"
              label={translate('build.actions.markPurchased')}
              onPress={() =>
                saveRecords([{ type: 'buildPart', record: { ...part, state: 'purchased' } }])
              }
            />
          )}
          <Button variant={part.state === 'installed' ? 'secondary' : 'primary'} {...stateAction} />
        </>
      }
    >
      <PartOverviewCard part={part} />
      <PartNotices part={part} />
      <ListGroup>
        <ListRow
          title={translate('build.state')}
          subtitle={
            part.orderNumber === null
              ? undefined
              : translate('build.order', { number: part.orderNumber })
          }
          trailing={
            <Badge label={translate(`parts.states.${part.state}`)} tone={STATE_TONES[part.state]} />
          }
        />
        {priceCents !== null && (
          <ListRow
            title={translate('build.cost')}
            subtitle={
              part.quantity > 1 ? `${part.quantity} × ${formatMoney(priceCents)}` : undefined
            }
            trailing={
              <Text variant="figureSmall">{formatMoney(calculatePartCostCents(part))}</Text>
            }
          />
        )}
        {part.notes !== '' && <ListRow title={translate('common.notes')} subtitle={part.notes} />}
        {catalogPartId !== null && (
          <ListRow
            title={translate('build.viewInCatalog')}
            hasChevron
            onPress={() => navigation.navigate('PartDetail', { vehicleId, partId: catalogPartId })}
          />
        )}
      </ListGroup>
      <InstallHistory part={part} />
    </Screen>
  )
}

const BuildPartScreen = ({ route }: RouteProps<'BuildPart'>) => {
  const part = useRecord('buildPart', route.params.partId)
  return part ? <BuildPartDetail part={part} /> : <MissingRecordScreen />
}

export default BuildPartScreen
