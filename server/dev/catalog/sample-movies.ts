import type { SampleDate, SampleItem } from './sample-builder.js';

export interface SampleMovie extends SampleItem {
  runtimeMinutes: number;
  theatricalDate: SampleDate;
  digitalDate?: SampleDate;
  streamingDate?: SampleDate;
}

export const SAMPLE_MOVIES: SampleMovie[] = [
  {
    title: 'The Last Cartographer',
    genre: 'Adventure',
    runtimeMinutes: 138,
    synopsis:
      'A disgraced mapmaker crosses the one desert that no satellite can see, following a chart her father swore he never drew.',
    theatricalDate: 21,
    streamingDate: { dayOffset: 95, precision: 'month' },
  },
  {
    title: 'Perihelion',
    genre: 'Science fiction, Thriller',
    runtimeMinutes: 127,
    synopsis:
      'The crew of a solar probe has one pass around the sun to repair its shield, and fuel to bring only half of them home.',
    theatricalDate: 14,
  },
  {
    title: 'Vertigo Street',
    genre: 'Thriller',
    runtimeMinutes: 109,
    synopsis:
      'A window cleaner sees a murder on the fortieth floor of a building that has thirty-nine.',
    theatricalDate: -50,
    digitalDate: -20,
    streamingDate: 10,
  },
  {
    title: 'A Quiet Harbour',
    genre: 'Drama',
    runtimeMinutes: 104,
    synopsis:
      'A retired ferry captain takes in the grandson he has never met for one last summer on the island.',
    theatricalDate: -200,
    streamingDate: -110,
  },
  {
    title: 'Heist at Noon',
    genre: 'Crime comedy',
    runtimeMinutes: 112,
    synopsis:
      'Five pensioners plan to rob the bank that closed their branch, and to be home before the school run.',
    theatricalDate: 0,
    streamingDate: 75,
  },
  {
    title: 'Where the Wolves Winter',
    genre: 'Drama',
    runtimeMinutes: 131,
    synopsis:
      'A biologist follows the last wolf pack of the Carpathians across a border that has just closed behind her.',
    theatricalDate: -12,
    streamingDate: { dayOffset: 70, precision: 'month' },
  },
  {
    title: 'Glass City',
    genre: 'Science fiction',
    runtimeMinutes: 118,
    synopsis:
      'In a city where every wall is transparent, an architect is hired to build a single hidden room.',
    theatricalDate: -150,
    streamingDate: -60,
  },
  {
    title: 'Room 614',
    genre: 'Horror',
    runtimeMinutes: 97,
    synopsis: 'A night porter keeps getting calls from a room that the hotel bricked up in 1974.',
    theatricalDate: 42,
  },
  {
    title: 'Long Way to Tucson',
    genre: 'Road movie',
    runtimeMinutes: 106,
    synopsis:
      'Divorced for twenty years, two musicians drive their old drummer’s ashes across four states.',
    theatricalDate: null,
  },
  {
    title: 'The Ninth Summit',
    genre: 'Documentary',
    runtimeMinutes: 101,
    synopsis:
      'A Sherpa guide who has led hundreds to the top sets out for the one peak that she has kept for herself.',
    theatricalDate: { dayOffset: 65, precision: 'month' },
  },
  {
    title: 'Good Neighbours',
    genre: 'Comedy',
    runtimeMinutes: 99,
    synopsis:
      'A dispute over six inches of hedge draws in the whole street, the council and eventually the army.',
    theatricalDate: -90,
    streamingDate: -9,
  },
  {
    title: 'Wild Marigold',
    genre: 'Romance',
    runtimeMinutes: 115,
    synopsis:
      'A florist who has never left Jaipur and a courier who has never stayed anywhere share one wedding season.',
    theatricalDate: -70,
    streamingDate: -15,
  },
];
