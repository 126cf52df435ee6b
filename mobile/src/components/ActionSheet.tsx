import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/components/Icon'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Sheet from '@/components/Sheet'
import { spacing } from '@/theme/metrics'

export interface SheetAction {
  label: string
  icon: IconName
  onPress: () => void
  isDestructive?: boolean
}

interface ActionSheetProps {
  title: string
  actions: SheetAction[]
  onClose: () => void
}

/** Closes itself before it runs the chosen action. */
const ActionSheet = ({ title, actions, onClose }: ActionSheetProps) => (
  <Sheet title={title} onClose={onClose}>
    <View style={styles.rows}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            color={action.isDestructive ? 'error' : undefined}
            onPress={() => {
              onClose()
              action.onPress()
            }}
          />
        ))}
      </ListGroup>
    </View>
  </Sheet>
)

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
})

export default ActionSheet
