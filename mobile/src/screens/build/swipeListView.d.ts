import type { ReactElement } from 'react'

// The library's types predate React 18, in which a component has to declare its children.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- merging needs the same parameter
  interface IPropsSwipeRow<T> {
    children: [hiddenContent: ReactElement, visibleContent: ReactElement]
  }
}
