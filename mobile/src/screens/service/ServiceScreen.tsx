import VehicleTab from '@/components/VehicleTab'

const ServiceScreen = () => <VehicleTab tabName="Service">{() => null}</VehicleTab>

export default ServiceScreen
