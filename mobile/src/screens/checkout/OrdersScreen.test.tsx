import { screen } from '@testing-library/react-native'

import { getOrders } from '@dev/fakeServer/orderRoutes'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { openCart, renderCart, renderCheckout } from '@test/checkoutScenario'
import { press } from '@test/renderApp'

test('a refunded order is listed and explains its refund', async () => {
  const { server } = await renderCheckout()
  await press('Pay with Apple Pay')
  await screen.findByText('Order confirmed')
  getOrders(server.state).forEach((order) => (order.status = 'refunded'))
  await press('Back')
  await openCart()

  await press('Orders')
  await press(/Refunded/)

  expect(await screen.findByText(/^\$565\.00 goes back/)).toBeOnTheScreen()
})

test('the history asks a signed-out user to sign in', async () => {
  await renderCart({ isSignedIn: false })

  await press('Orders')

  expect(await screen.findByText('Sign in to see your orders')).toBeOnTheScreen()
})

test('Retry reloads the history after an error', async () => {
  const { server } = await renderCart()
  server.overrideRoute('GET', '/orders', (_request, handleByDefault) =>
    server.getRequests('GET', '/orders').length === 1
      ? createErrorResponse(500, 'server_error')
      : handleByDefault(),
  )
  await press('Orders')

  await press('Retry')

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen()
})
