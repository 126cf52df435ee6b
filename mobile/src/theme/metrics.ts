export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }

export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 }

export const PAGE_MARGIN = 16
export const BUTTON_HEIGHT = 52
export const MIN_TOUCH_SIZE = 44

/** Limits the labels of buttons and chips, so that a fixed footer leaves room for the content. */
export const CONTROL_MAX_FONT_SCALE = 1.6
