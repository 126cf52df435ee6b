export type CountryCode = 'CA' | 'US' | 'DE' | 'BE' | 'NL' | 'AT' | 'FR' | 'IT' | 'ES' | 'PT' | 'GB'

export interface BuiltInTrack {
  id: string
  name: string
  lengthKm: number | null
  builtIn: true
  city: string
  countryCode: CountryCode
  /** Other names that owners and lap timers use for this layout. */
  aliases: string[]
}

type TrackRow = [
  slug: string,
  name: string,
  city: string,
  lengthKm: number | null,
  ...aliases: string[],
]

const createTracks = (countryCode: CountryCode, rows: TrackRow[]): BuiltInTrack[] =>
  rows.map(([slug, name, city, lengthKm, ...aliases]) => ({
    id: `builtin-${slug}`,
    name,
    lengthKm,
    builtIn: true,
    city,
    countryCode,
    aliases,
  }))

/**
 * Model-compiled; `lengthKm` is null where it is uncertain. Each layout is its own track. Laps
 * reference these ids, so a released slug never changes.
 */
export const BUILT_IN_TRACKS: readonly BuiltInTrack[] = [
  ...createTracks('CA', [
    [
      'mont-tremblant',
      'Mont-Tremblant',
      'Mont-Tremblant, QC',
      4.265,
      'Le Circuit',
      'Tremblant',
      'LCMT',
      'St-Jovite',
    ],
    [
      'mont-tremblant-north',
      'Mont-Tremblant Nord',
      'Mont-Tremblant, QC',
      null,
      'Mont-Tremblant North',
    ],
    [
      'mont-tremblant-south',
      'Mont-Tremblant Sud',
      'Mont-Tremblant, QC',
      null,
      'Mont-Tremblant South',
    ],
    ['icar', 'ICAR', 'Mirabel, QC', null, 'ICAR Mirabel', 'Complexe ICAR'],
    ['gilles-villeneuve', 'Gilles-Villeneuve', 'Montréal, QC', 4.361, 'Montreal'],
    ['trois-rivieres', 'Trois-Rivières', 'Trois-Rivières, QC', 2.448, 'GP3R'],
    ['sanair', 'Sanair', 'Saint-Pie, QC', null],
    ['mecaglisse', 'Mécaglisse', 'Notre-Dame-de-la-Merci, QC', null],
    [
      'mosport',
      'Mosport Grand Prix',
      'Bowmanville, ON',
      3.957,
      'Mosport',
      'CTMP',
      'Canadian Tire Motorsport Park',
    ],
    ['mosport-ddt', 'Mosport DDT', 'Bowmanville, ON', 2.88, 'CTMP DDT', 'Driver Development Track'],
    ['calabogie', 'Calabogie', 'Calabogie, ON', 5.05, 'Calabogie Full'],
    ['calabogie-east', 'Calabogie East', 'Calabogie, ON', 2.2, 'Calabogie Stadium'],
    ['calabogie-west', 'Calabogie West', 'Calabogie, ON', 2.81],
    [
      'shannonville-long',
      'Shannonville Long',
      'Shannonville, ON',
      4.03,
      'Shannonville',
      'Shannonville Full',
    ],
    ['shannonville-pro', 'Shannonville Pro', 'Shannonville, ON', 2.47],
    ['shannonville-fabi', 'Shannonville Fabi', 'Shannonville, ON', 2.23],
    ['shannonville-nelson', 'Shannonville Nelson', 'Shannonville, ON', 1.8],
    ['toronto-motorsports-park', 'Toronto Motorsports Park', 'Cayuga, ON', null, 'TMP', 'Cayuga'],
    ['grand-bend', 'Grand Bend Motorplex', 'Grand Bend, ON', null, 'Grand Bend'],
    ['atlantic', 'Atlantic Motorsport Park', 'Shubenacadie, NS', 2.56, 'AMP Shubenacadie'],
    ['gimli', 'Gimli Motorsports Park', 'Gimli, MB', null],
    ['rad-torque', 'RAD Torque Raceway', 'Edmonton, AB', 2.7, 'Castrol Raceway'],
    ['rocky-mountain', 'Rocky Mountain Motorsports', 'Carstairs, AB', 3.5, 'RMM'],
    ['area-27', 'Area 27', 'Oliver, BC', 4.83],
    ['mission', 'Mission Raceway Park', 'Mission, BC', null],
    ['vancouver-island', 'Vancouver Island Motorsport Circuit', 'Duncan, BC', 2.3, 'VIMC'],
  ]),
  ...createTracks('US', [
    [
      'watkins-glen-long',
      'Watkins Glen Long',
      'Watkins Glen, NY',
      5.472,
      'Watkins Glen',
      'The Glen',
      'WGI',
    ],
    ['watkins-glen-short', 'Watkins Glen Short', 'Watkins Glen, NY', 3.943],
    ['lime-rock', 'Lime Rock Park', 'Lakeville, CT', 2.379, 'LRP'],
    ['thompson', 'Thompson Speedway', 'Thompson, CT', 2.736],
    ['palmer', 'Palmer Motorsports Park', 'Palmer, MA', 3.701, 'Whiskey Hill'],
    ['club-motorsports', 'Club Motorsports', 'Tamworth, NH', 4.023, 'Tamworth'],
    ['njmp-thunderbolt', 'NJMP Thunderbolt', 'Millville, NJ', 3.621, 'New Jersey Thunderbolt'],
    ['njmp-lightning', 'NJMP Lightning', 'Millville, NJ', 3.058, 'New Jersey Lightning'],
    ['summit-point-main', 'Summit Point Main', 'Summit Point, WV', 3.219, 'Summit Point'],
    ['vir-full', 'VIR Full', 'Alton, VA', 5.263, 'VIR', 'Virginia International Raceway'],
    ['vir-grand', 'VIR Grand', 'Alton, VA', null],
    ['mid-ohio-pro', 'Mid-Ohio Pro', 'Lexington, OH', 3.634, 'Mid-Ohio'],
    ['mid-ohio-club', 'Mid-Ohio Club', 'Lexington, OH', 3.862],
    ['gingerman', 'GingerMan Raceway', 'South Haven, MI', 3.444],
    ['road-america', 'Road America', 'Elkhart Lake, WI', 6.515, 'Elkhart Lake'],
    ['road-atlanta', 'Road Atlanta', 'Braselton, GA', 4.088, 'Michelin Raceway Road Atlanta'],
    ['barber', 'Barber Motorsports Park', 'Birmingham, AL', 3.83],
    ['sebring', 'Sebring', 'Sebring, FL', 6.019],
    ['daytona-road', 'Daytona Road Course', 'Daytona Beach, FL', 5.729, 'Daytona'],
    ['cota', 'Circuit of the Americas', 'Austin, TX', 5.513, 'COTA'],
    ['laguna-seca', 'Laguna Seca', 'Monterey, CA', 3.602, 'WeatherTech Raceway Laguna Seca'],
    ['sonoma', 'Sonoma Raceway', 'Sonoma, CA', 4.056, 'Sears Point'],
    ['willow-springs', 'Willow Springs', 'Rosamond, CA', 4.023, 'Big Willow'],
    ['streets-of-willow', 'Streets of Willow', 'Rosamond, CA', null],
    ['thunderhill-east', 'Thunderhill East', 'Willows, CA', 4.612, 'Thunderhill 3 Mile'],
    ['portland', 'Portland International Raceway', 'Portland, OR', 3.166, 'PIR'],
    ['ridge', 'The Ridge Motorsports Park', 'Shelton, WA', 3.975],
    ['pacific-raceways', 'Pacific Raceways', 'Kent, WA', 3.621],
  ]),
  ...createTracks('DE', [
    ['nordschleife', 'Nordschleife', 'Nürburg', 20.832, 'Nürburgring Nordschleife'],
    [
      'nordschleife-btg',
      'Nordschleife BTG',
      'Nürburg',
      19.1,
      'Nürburgring Nordschleife BTG',
      'Bridge to Gantry',
    ],
    ['nurburgring-gp', 'Nürburgring Grand Prix', 'Nürburg', 5.148],
    [
      'hockenheim-gp',
      'Hockenheimring Grand Prix',
      'Hockenheim',
      4.574,
      'Hockenheim',
      'Hockenheimring',
    ],
    ['sachsenring', 'Sachsenring', 'Hohenstein-Ernstthal', 3.671],
    ['bilster-berg', 'Bilster Berg', 'Bad Driburg', 4.207],
  ]),
  ...createTracks('BE', [
    ['spa', 'Spa-Francorchamps', 'Stavelot', 7.004, 'Spa'],
    ['zolder', 'Zolder', 'Heusden-Zolder', 4.011],
  ]),
  ...createTracks('NL', [['zandvoort', 'Zandvoort', 'Zandvoort', 4.259]]),
  ...createTracks('AT', [['red-bull-ring', 'Red Bull Ring', 'Spielberg', 4.318, 'Spielberg']]),
  ...createTracks('FR', [
    ['le-mans-bugatti', 'Le Mans Bugatti', 'Le Mans', 4.185, 'Bugatti'],
    ['magny-cours-gp', 'Magny-Cours Grand Prix', 'Magny-Cours', 4.411, 'Magny-Cours'],
    ['paul-ricard', 'Paul Ricard', 'Le Castellet', 5.842, 'Le Castellet'],
    ['dijon-prenois', 'Dijon-Prenois', 'Prenois', 3.801, 'Dijon'],
  ]),
  ...createTracks('IT', [
    ['monza', 'Monza', 'Monza', 5.793, 'Autodromo Nazionale Monza'],
    ['imola', 'Imola', 'Imola', 4.909],
    ['mugello', 'Mugello', 'Scarperia', 5.245],
  ]),
  ...createTracks('ES', [
    ['barcelona', 'Barcelona-Catalunya', 'Montmeló', 4.657, 'Barcelona', 'Catalunya'],
  ]),
  ...createTracks('PT', [['portimao', 'Portimão', 'Portimão', 4.653, 'Algarve']]),
  ...createTracks('GB', [
    ['silverstone-gp', 'Silverstone Grand Prix', 'Silverstone', 5.891, 'Silverstone'],
    ['brands-hatch-indy', 'Brands Hatch Indy', 'West Kingsdown', 1.944],
    ['brands-hatch-gp', 'Brands Hatch Grand Prix', 'West Kingsdown', 3.916],
    ['donington-gp', 'Donington Park Grand Prix', 'Castle Donington', 4.02],
    ['goodwood', 'Goodwood', 'Chichester', 3.809],
  ]),
]
