export const checkout = {
  errors: {},
}
