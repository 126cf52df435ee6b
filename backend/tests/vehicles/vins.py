from rennbuch.vehicles.vin import YEAR_CODES, YEAR_OF_FIRST_CODE, calculate_check_digit


def add_check_digit(vin):
    return vin[:8] + calculate_check_digit(vin) + vin[9:]


def create_vin(positions_1_to_8, year, positions_11_and_12="A0"):
    year_code = YEAR_CODES[(year - YEAR_OF_FIRST_CODE) % len(YEAR_CODES)]
    return add_check_digit(f"{positions_1_to_8}0{year_code}{positions_11_and_12}00001")
