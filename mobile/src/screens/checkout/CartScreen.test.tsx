import { screen } from '@testing-library/react-native'

import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { openCart, renderAppWithCart, renderCart } from '@test/checkoutScenario'
import { fill, press, readStoredRecords } from '@test/renderApp'

const findButton = (name: string) => screen.findByRole('button', { name })

test('a changed quantity survives a restart', async () => {
  const app = await renderCart()
  await press('Add one Carbon intake')

  await app.restart()
  await openCart()

  expect(await screen.findByLabelText('Quantity: 2')).toBeOnTheScreen()
})

test('a changed price must be accepted before checkout', async () => {
  await renderCart({ catalogItem: { priceCents: 55_000 } })
  expect(await screen.findByText('Was $500.00, now $550.00')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull()

  await press('Accept the new prices')

  expect(await findButton('Check out')).toBeEnabled()
})

test('a quantity above the stock blocks checkout until it is lowered', async () => {
  await renderCart({ cartItem: { qty: 5 }, catalogItem: { stockQty: 2 } })
  expect(await findButton('Fix the marked parts first')).toBeDisabled()

  await press('Remove one Carbon intake')

  expect(await findButton('Check out')).toBeEnabled()
  expect(await findButton('Add one Carbon intake')).toBeDisabled()
})

test('Undo restores a removed part', async () => {
  await renderCart()
  await press('Remove Carbon intake from the cart')
  await screen.findByText('Your cart is empty')

  await press('Undo')

  expect(await screen.findByLabelText('Quantity: 1')).toBeOnTheScreen()
})

test('checkout is disabled offline', async () => {
  const app = await renderAppWithCart()
  await app.setOnline(false)

  await openCart()

  expect(await findButton('Checkout needs a connection')).toBeDisabled()
})

test('checkout is disabled when prices cannot be refetched', async () => {
  const { server } = await renderAppWithCart()
  server.overrideRoute('POST', '/orders/quote', () => createErrorResponse(500, 'server_error'))

  await openCart()

  expect(await findButton('Prices must be checked first')).toBeDisabled()
})

test('checkout requires sign-in', async () => {
  await renderCart({ isSignedIn: false })

  await press('Sign in to check out')

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen()
})

test('the first checkout stores the address, with the province of its postal code', async () => {
  await renderCart({ shippingAddress: null })
  await press('Check out')
  await fill('Full name', 'Sam Lee')
  await fill('Street address', '1 King St W')
  await fill('City', 'Toronto')
  await fill('Postal code', 'm5h1a1')

  await press('Continue to payment')

  await findButton('Pay in instalments')
  const [checkoutState] = await readStoredRecords('checkoutState')
  expect(checkoutState?.shippingAddress).toMatchObject({ province: 'ON', postalCode: 'M5H 1A1' })
})

test('an incomplete address shows an error beside each required field', async () => {
  await renderCart({ shippingAddress: null })
  await press('Check out')

  await press('Continue to payment')

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(4)
  expect(screen.getByText('Enter a postal code, such as H2X 1Y4.')).toBeOnTheScreen()
})
