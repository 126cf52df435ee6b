import { StyleSheet, useWindowDimensions } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getPartName } from '@/domain/build'
import type { PartImpact } from '@/domain/catalog'
import type { Vehicle } from '@/domain/records'
import { getVehicleTitle } from '@/domain/vehicle'
import { getPartGroupLabel } from '@/lang/partLabels'
import type { ColorName } from '@/theme/colors'

const MAX_ICON_SCALE = 1.6

interface PartNoticesProps {
  vehicle: Vehicle
  fitsVehicle: boolean
  impact: PartImpact
}

/** Says whether the part fits, is on the build, replaces a part or requires one. */
const PartNotices = ({ vehicle, fitsVehicle, impact }: PartNoticesProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { fontScale } = useWindowDimensions()
  const name = getVehicleTitle(vehicle, locale)
  const replacedNames = impact.replacedParts.map((part) => getPartName(part, locale)).join(', ')
  const missingNames = impact.missingGroups
    .map((group) => getPartGroupLabel(translate, group))
    .join(', ')

  const renderNotice = (icon: IconName, color: ColorName, message: string) => (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={19 * Math.min(fontScale, MAX_ICON_SCALE)} color={color} />
      <Text variant="secondaryMedium" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  )

  return (
    <Stack gap="xs">
      {fitsVehicle
        ? renderNotice('check-decagram', 'success', translate('catalog.fits', { name }))
        : renderNotice('close-octagon', 'error', translate('catalog.doesNotFit', { name }))}
      {impact.buildState &&
        renderNotice(
          'format-list-checks',
          'text',
          translate(`catalog.buildStates.${impact.buildState}`),
        )}
      {replacedNames !== '' &&
        renderNotice(
          'swap-horizontal',
          'text',
          translate('catalog.replaces', { names: replacedNames }),
        )}
      {missingNames !== '' &&
        renderNotice(
          'alert-outline',
          'warning',
          translate('catalog.requires', { names: missingNames }),
        )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  message: { flex: 1 },
})

export default PartNotices
