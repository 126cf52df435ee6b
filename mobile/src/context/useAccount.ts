import { useGarageClient, useGarageState } from '@/context/GarageContext'

/** `account` is null while signed out. */
export const useAccount = () => {
  const { signIn, signOut, deleteAccountData } = useGarageClient()
  const account = useGarageState((state) => state.account)
  const garageOwner = useGarageState((state) => state.garageOwner)
  const isSessionExpired = useGarageState((state) => state.isSessionExpired)
  return { account, garageOwner, isSessionExpired, signIn, signOut, deleteAccountData }
}
