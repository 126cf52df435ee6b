import ForgotPasswordScreen from '@/screens/account/ForgotPasswordScreen'
import SignInScreen from '@/screens/account/SignInScreen'
import SyncStatusScreen from '@/screens/account/SyncStatusScreen'

export type AccountParamList = {
  SignIn: undefined
  ForgotPassword: { email: string }
  SyncStatus: undefined
}

export const accountScreens = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  SyncStatus: SyncStatusScreen,
}
