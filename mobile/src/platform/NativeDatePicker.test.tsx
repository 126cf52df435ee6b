import DateTimePicker from '@react-native-community/datetimepicker'
import { PortalProvider } from '@gorhom/portal'
import { render, screen } from '@testing-library/react-native'

import { FormatterContext, TranslateContext } from '@/context/SettingsContext'
import NativeDatePicker from '@/platform/NativeDatePicker'
import { createLocalization } from '@test/exportFixtures'

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null))

test('a minimum date after the maximum date is the only date offered', () => {
  const { translate, formatter } = createLocalization('en', 'metric')

  render(
    <TranslateContext value={translate}>
      <FormatterContext value={formatter}>
        <PortalProvider>
          <NativeDatePicker
            value="2026-06-02"
            minimumDate="2026-06-02"
            maximumDate="2026-06-01"
            onSelect={jest.fn()}
            onDismiss={jest.fn()}
          />
        </PortalProvider>
      </FormatterContext>
    </TranslateContext>,
  )

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    minimumDate: new Date(2026, 5, 2),
    maximumDate: new Date(2026, 5, 2),
  })
})
