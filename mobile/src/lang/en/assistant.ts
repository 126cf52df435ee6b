export const assistant = {
  errors: {},
}
