export const booking = {
  errors: {},
}
