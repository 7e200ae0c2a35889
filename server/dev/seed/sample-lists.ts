import type { EventLocation } from '../../src/database/models/tracking.js';
import { FREE_FOLLOW_LIMIT } from '../../src/lib/plan-limits.js';
import type { AlertMode } from '../../src/lib/user-enums.js';
import { createSlug } from '../catalog/sample-builder.js';
import { SAMPLE_CREATORS } from '../catalog/sample-creators.js';
import { SAMPLE_GAMES } from '../catalog/sample-games.js';
import { SAMPLE_MOVIES } from '../catalog/sample-movies.js';
import { SAMPLE_SHOWS } from '../catalog/sample-shows.js';
import type { SampleAccountName } from './sample-accounts.js';

/** Items and creators are named by slug. */
export interface SampleList {
  items?: string[];
  creators?: string[];
  /** How many episodes of each show are watched, from the first. */
  watchedCounts?: Record<string, number>;
  alertModes?: Record<string, AlertMode>;
  finishedItems?: string[];
  lovedItems?: string[];
  locations?: Pick<EventLocation, 'name' | 'latitude' | 'longitude' | 'radiusKm'>[];
}

const MANCHESTER = { name: 'Manchester', latitude: 53.48095, longitude: -2.23743, radiusKm: 50 };
const LONDON = { name: 'London', latitude: 51.50853, longitude: -0.12574, radiusKm: 25 };

const SHOW_MOVIE_GAME_SLUGS = [...SAMPLE_SHOWS, ...SAMPLE_MOVIES, ...SAMPLE_GAMES].map(
  ({ title }) => createSlug(title),
);

export const SAMPLE_LISTS: Record<SampleAccountName, SampleList> = {
  maya: {
    items: [
      'the-salt-line',
      'halcyon-station',
      'crown-of-ash',
      'black-pine-county',
      'night-desk',
      'dry-country',
      'fourth-floor-walk-up',
      'mile-marker-9',
      'proof-butter',
      'heist-at-noon',
      'the-last-cartographer',
      'perihelion',
      'wild-marigold',
      'the-orchard-at-low-tide',
      'lanternfall',
      'starwright-ii',
    ],
    creators: ['juniper-vale', 'tomas-okonkwo-reyes'],
    watchedCounts: {
      'the-salt-line': 13,
      'halcyon-station': 12,
      'black-pine-county': 12,
      'night-desk': 3,
      'dry-country': 6,
      'fourth-floor-walk-up': 12,
      'mile-marker-9': 3,
      'proof-butter': 4,
    },
    finishedItems: ['ember-and-oath'],
    lovedItems: ['the-salt-line', 'ember-and-oath'],
    locations: [MANCHESTER],
  },
  new: {},
  limit: {
    items: SHOW_MOVIE_GAME_SLUGS.slice(0, FREE_FOLLOW_LIMIT),
    watchedCounts: { 'dry-country': 6 },
    finishedItems: ['glass-city', 'heist-at-noon'],
  },
  plus: {
    items: [...SHOW_MOVIE_GAME_SLUGS, 'the-second-witness', 'sorry-im-early-london'],
    creators: [
      ...SAMPLE_CREATORS.map(({ name }) => createSlug(name)),
      'anouk-ferrand',
      'the-far-light-films',
      'mothlamp-games',
    ],
    watchedCounts: {
      'the-salt-line': 11,
      'halcyon-station': 12,
      'signal-lost': 2,
      'dry-country': 6,
    },
    alertModes: { 'night-desk': 'season_complete', 'proof-butter': 'premieres' },
    finishedItems: ['glass-city', 'tiny-tenants'],
    lovedItems: ['halcyon-station', 'glass-city'],
    locations: [MANCHESTER, LONDON],
  },
  sam: {
    items: [
      'the-salt-line',
      'halcyon-station',
      'crown-of-ash',
      'proof-butter',
      'wild-marigold',
      'signal-lost',
      'vertigo-street',
      'drift-protocol',
    ],
    watchedCounts: { 'the-salt-line': 13, 'halcyon-station': 12, 'proof-butter': 4 },
    locations: [MANCHESTER],
  },
  noor: {
    items: ['crown-of-ash', 'proof-butter', 'wild-marigold', 'good-neighbours', 'cafe-manana'],
    creators: ['marisol-okafor'],
    watchedCounts: { 'proof-butter': 4 },
  },
  jonas: {
    items: [
      'night-desk',
      'room-614',
      'drift-protocol',
      'the-salt-line',
      'the-understudy',
      'glass-city',
      'where-the-wolves-winter',
      'tiny-tenants',
      'no-one-left-the-house',
    ],
    creators: ['the-paper-satellites'],
    watchedCounts: { 'night-desk': 3, 'the-salt-line': 13, 'the-understudy': 8 },
    finishedItems: ['glass-city', 'where-the-wolves-winter', 'tiny-tenants'],
    lovedItems: ['the-salt-line', 'the-understudy', 'glass-city', 'tiny-tenants'],
  },
  priya: {
    items: [
      'the-understudy',
      'ember-and-oath',
      'whiteout',
      'the-salt-line',
      'how-rivers-think',
      'the-orchard-at-low-tide',
      'a-quiet-harbour',
    ],
    creators: ['dashiell-varga'],
    watchedCounts: { 'the-understudy': 8, 'the-salt-line': 9 },
    finishedItems: ['how-rivers-think'],
    lovedItems: ['the-understudy', 'how-rivers-think'],
  },
  theo: { items: ['sands-of-ishkar', 'starwright-ii', 'perihelion'], creators: ['wendell-achebe'] },
};
