import VehicleTab from '@/components/VehicleTab'

const AssistantScreen = () => <VehicleTab tabName="Assistant">{() => null}</VehicleTab>

export default AssistantScreen
