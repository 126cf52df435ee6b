export const catalog = {
  errors: {},
}
