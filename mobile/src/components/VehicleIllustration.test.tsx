import { render } from '@testing-library/react-native'

import VehicleIllustration from '@/components/VehicleIllustration'
import { BODY_STYLES } from '@/domain/records'

// The native gradient parser warns about an offset that it cannot read, and uses 0.
test.each(BODY_STYLES)('the %s illustration renders without a warning', async (bodyStyle) => {
  const warn = jest.spyOn(console, 'warn')

  await render(<VehicleIllustration bodyStyle={bodyStyle} paintColor="#9AA0AA" />)

  expect(warn).not.toHaveBeenCalled()
})
