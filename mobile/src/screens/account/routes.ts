export type AccountParamList = {
  SignIn: undefined
  SyncStatus: undefined
}

export const accountScreens = {}
