import type { StyleProp, ViewStyle } from 'react-native'

import Row from '@/components/Row'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { sumPowerDeltas } from '@/domain/power'
import type { Vehicle } from '@/domain/records'
import PowerFigure from '@/screens/garage/PowerFigure'
import { useVehicleRecords } from '@/store/recordHooks'

interface PowerFiguresProps {
  vehicle: Vehicle
  isLarge?: boolean
  style?: StyleProp<ViewStyle>
}

const PowerFigures = ({ vehicle, isLarge, style }: PowerFiguresProps) => {
  const isTextLarge = useIsTextLarge()
  const { powerDeltaKw, torqueDeltaNm } = sumPowerDeltas(useVehicleRecords('buildPart', vehicle.id))

  return (
    <Row align="flex-start" wrap={isTextLarge && !isLarge} style={style}>
      <PowerFigure
        quantity="power"
        stockValue={vehicle.stockPowerKw}
        delta={powerDeltaKw}
        isLarge={isLarge}
      />
      <PowerFigure
        quantity="torque"
        stockValue={vehicle.stockTorqueNm}
        delta={torqueDeltaNm}
        isLarge={isLarge}
      />
    </Row>
  )
}

export default PowerFigures
