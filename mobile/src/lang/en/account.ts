export const account = {
  errors: {},
}
