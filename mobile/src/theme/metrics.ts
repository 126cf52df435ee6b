export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }

export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 }

export const PAGE_MARGIN = 16
export const BUTTON_HEIGHT = 52
export const MIN_TOUCH_SIZE = 44
export const TAB_BAR_HEIGHT = 54
