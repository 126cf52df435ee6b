import { type AttributeDeltas, isKnownPartGroup, listAttributeDeltas } from '@/domain/systems'
import type { Formatter } from '@/domain/formatter'
import type { Translate } from '@/lang/i18n'

/** A group that only the retailer's catalog knows is shown by its key. */
export const getPartGroupLabel = (translate: Translate, group: string): string =>
  isKnownPartGroup(group) ? translate(`parts.groups.${group}`) : group.replaceAll('_', ' ')

/** Returns texts such as `Boost +22`. */
export const getAttributeDeltaLabels = (
  translate: Translate,
  formatter: Formatter,
  attributeDeltas: AttributeDeltas,
): string[] =>
  listAttributeDeltas(attributeDeltas).map(
    ({ attribute, delta }) =>
      `${translate(`parts.attributes.${attribute}`)}\u00A0${formatter.formatSignedNumber(delta)}`,
  )
