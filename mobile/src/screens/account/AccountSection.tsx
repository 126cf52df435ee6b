const AccountSection = () => null

export default AccountSection
