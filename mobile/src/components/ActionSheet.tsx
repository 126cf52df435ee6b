import type { IconName } from '@/components/Icon'
import ListRow from '@/components/ListRow'
import Sheet from '@/components/Sheet'
import SheetRows from '@/components/SheetRows'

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
    <SheetRows hasIcons>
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
    </SheetRows>
  </Sheet>
)

export default ActionSheet
