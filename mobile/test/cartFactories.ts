import { type CartItem, getCartItemId } from '@/domain/cart'
import { VEHICLE_ID } from '@test/recordFactories'

export const createCartItem = (overrides: Partial<CartItem> = {}): CartItem => ({
  id: getCartItemId(VEHICLE_ID, overrides.partId ?? 'intake'),
  updatedAt: '2026-01-01T00:00:00.000Z',
  createdAt: '2026-01-01T00:00:00.000Z',
  vehicleId: VEHICLE_ID,
  partId: 'intake',
  qty: 1,
  names: { en: 'Carbon intake', fr: 'Admission en carbone' },
  system: 'Engine',
  imageUrl: null,
  priceCents: 50_000,
  ...overrides,
})
