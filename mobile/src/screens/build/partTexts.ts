import type { CalendarDate } from '@/domain/calendarDate'
import type { Formatter } from '@/domain/formatter'
import type { BuildPart } from '@/domain/records'
import type { Translate } from '@/lang/i18n'
import { getAttributeDeltaLabels } from '@/lang/partLabels'
import { joinLabels } from '@/utils/joinLabels'

/** Returns a text such as `May 14, 2026 · 31,200 mi`. */
export const describePartEvent = (
  translate: Translate,
  formatter: Formatter,
  date: CalendarDate | null,
  odometerKm: number | null,
): string =>
  joinLabels([
    date === null ? translate('build.unknownDate') : formatter.formatDate(date),
    odometerKm !== null && formatter.formatQuantity('distance', odometerKm),
  ])

/** Returns the system with the order number or the main effect, such as `Engine · +62 hp`. */
export const describePart = (
  translate: Translate,
  formatter: Formatter,
  part: BuildPart,
): string => {
  const getDetail = () => {
    if (part.state === 'purchased' && part.orderNumber !== null) {
      return translate('build.order', { number: part.orderNumber })
    }
    return part.powerDeltaKw === 0
      ? getAttributeDeltaLabels(translate, formatter, part.attributeDeltas)[0]
      : formatter.formatQuantityDelta('power', part.powerDeltaKw)
  }
  const quantity = part.quantity > 1 ? `×${part.quantity}` : ''
  return joinLabels([translate(`parts.systems.${part.system}`), getDetail(), quantity])
}
