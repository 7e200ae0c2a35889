type SampleVenue = [
  name: string,
  city: string,
  latitude: number,
  longitude: number,
  timeZone: string,
];

export const SAMPLE_VENUES = {
  manchester: ['Albert Hall', 'Manchester', 53.4781, -2.2479, 'Europe/London'],
  liverpool: ['The Old Customs House', 'Liverpool', 53.4106, -2.96, 'Europe/London'],
  salford: ['Quayside Works', 'Salford', 53.4709, -2.2936, 'Europe/London'],
  stockport: ['The Hatworks Theatre', 'Stockport', 53.4084, -2.1625, 'Europe/London'],
  london: ['The Tramshed', 'London', 51.5432, -0.1519, 'Europe/London'],
  edinburgh: ['Cowgate Rooms', 'Edinburgh', 55.9487, -3.1881, 'Europe/London'],
  dublin: ['Liffey Hall', 'Dublin', 53.3475, -6.2285, 'Europe/Dublin'],
  berlin: ['Alte Werft', 'Berlin', 52.5076, 13.4543, 'Europe/Berlin'],
  toronto: ['Lakeshore Music Hall', 'Toronto', 43.6542, -79.379, 'America/Toronto'],
  newYork: ['The Canal Ballroom', 'New York', 40.7204, -73.9934, 'America/New_York'],
  losAngeles: ['The Marigold', 'Los Angeles', 34.0616, -118.3089, 'America/Los_Angeles'],
  sydney: ['Wharf Nine', 'Sydney', -33.8568, 151.2053, 'Australia/Sydney'],
} satisfies Record<string, SampleVenue>;
