import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { TAB_BAR_HEIGHT } from '@/theme/metrics'
import { renderApp } from '@test/renderApp'

const WINDOW_HEIGHT = 844
const KEYBOARD_HEIGHT = 300

test('toasts rise by the height of the keyboard above the tab bar', async () => {
  await renderApp()
  const toastHost = screen.getByTestId('toast-host')
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT }
  await act(() => fireEvent(toastHost, 'layout', { nativeEvent: { layout }, persist() {} }))

  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    }),
  )

  expect(toastHost).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - TAB_BAR_HEIGHT })
})
