export type CheckoutParamList = {
  Cart: { vehicleId: string }
  Orders: undefined
}

export const checkoutScreens = {}
