import type { SampleDate, SampleItem } from './sample-builder.js';

export interface SampleGame extends SampleItem {
  platforms: string[];
  date: SampleDate;
}

export const SAMPLE_GAMES: SampleGame[] = [
  {
    title: 'Lanternfall',
    genre: 'Adventure',
    platforms: ['PC', 'PS5', 'Switch'],
    synopsis: 'Carry the last flame down through a city built on the walls of a bottomless well.',
    date: -4,
  },
  {
    title: 'Drift Protocol',
    genre: 'Racing',
    platforms: ['PC', 'PS5', 'Xbox Series'],
    synopsis: 'Race stolen data across a neon coast where the roads are rewritten every lap.',
    date: 48,
  },
  {
    title: 'Starwright II',
    genre: 'Strategy',
    platforms: ['PC', 'PS5'],
    synopsis: 'Build a shipyard, then a fleet, then a solar system of your own design.',
    date: 70,
  },
  {
    title: 'Tiny Tenants',
    genre: 'Simulation',
    platforms: ['PC', 'Switch'],
    synopsis: 'Run a block of flats for mice behind the skirting board of a busy family home.',
    date: -130,
  },
  {
    title: 'Sands of Ishkar',
    genre: 'Role-playing',
    platforms: ['PC', 'PS5', 'Xbox Series'],
    synopsis:
      'Lead a caravan through a desert that uncovers a different ruined empire after every storm.',
    date: { dayOffset: 230, precision: 'quarter' },
  },
  {
    title: 'Tessellate',
    genre: 'Puzzle',
    platforms: ['PC', 'Switch'],
    synopsis: 'Fold, turn and tile two hundred mosaics until each one comes to life.',
    date: { dayOffset: 420, precision: 'year' },
  },
  {
    title: 'Keeper of the Sound',
    genre: 'Exploration',
    platforms: ['PC', 'Switch'],
    synopsis: 'Tend a lighthouse, chart the fog and find out what the ships are steering around.',
    date: null,
  },
];
