import { useRef, useState } from 'react'
import type { FlatList } from 'react-native'

/** Where an expanded item's top ends up, measured from the top of the list. */
const EXPANDED_ITEM_OFFSET = 180

/**
 * Tracks the expanded items of a FlatList and scrolls each into view. Expanding one collapses no
 * other, since that would move different content under the thumb.
 */
export const useExpandableList = <Item extends { id: string }>() => {
  const listRef = useRef<FlatList<Item>>(null)
  const itemToReveal = useRef<Item>(null)
  const [expandedIds, setExpandedIds] = useState<string[]>([])

  const isExpanded = ({ id }: Item) => expandedIds.includes(id)

  const toggleItem = (item: Item) => {
    itemToReveal.current = isExpanded(item) ? null : item
    setExpandedIds(
      isExpanded(item) ? expandedIds.filter((id) => id !== item.id) : [...expandedIds, item.id],
    )
  }

  // The list cannot scroll past its end until the item has grown.
  const onContentSizeChange = () => {
    if (itemToReveal.current) {
      listRef.current?.scrollToItem({
        item: itemToReveal.current,
        viewOffset: EXPANDED_ITEM_OFFSET,
      })
      itemToReveal.current = null
    }
  }

  return { isExpanded, toggleItem, listProps: { ref: listRef, onContentSizeChange } }
}
