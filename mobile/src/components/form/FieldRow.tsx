import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import Row from '@/components/Row'
import Stack from '@/components/Stack'
import { useIsTextLarge } from '@/components/useIsTextLarge'

interface FieldRowProps {
  /** The relative width of each field. Equal by default. */
  weights?: number[]
  children: ReactNode
}

/** Puts fields side by side, or one under the other when the text is large. */
const FieldRow = ({ weights = [], children }: FieldRowProps) => {
  const isTextLarge = useIsTextLarge()

  return isTextLarge ? (
    <Stack>{children}</Stack>
  ) : (
    <Row align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field, index) => (
          <View key={field.key} style={{ flex: weights[index] ?? 1 }}>
            {field}
          </View>
        ))}
    </Row>
  )
}

export default FieldRow
