import VehicleForm from '@/screens/vehicle/VehicleForm'

const AddVehicleScreen = () => <VehicleForm />

export default AddVehicleScreen
