import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import ListItem from '@/components/ListItem'

interface ListGroupProps {
  children: ReactNode
}

/** A card of rows with dividers, for short lists. */
const ListGroup = ({ children }: ListGroupProps) => {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {rows.map((row, index) => (
        <ListItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListItem>
      ))}
    </View>
  )
}

export default ListGroup
