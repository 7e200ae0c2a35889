import type { CreatorKind } from '../../src/lib/catalog-enums.js';
import type { SampleDate, SampleItem } from './sample-builder.js';
import type { SAMPLE_VENUES } from './sample-venues.js';

export interface SampleTour extends SampleItem {
  dates: { venue: keyof typeof SAMPLE_VENUES; dayOffset: number; onSaleDayOffset: number }[];
}

export interface SampleCreator {
  name: string;
  kind: CreatorKind;
  subtitle: string;
  works: (SampleItem & { date: SampleDate })[];
  tour?: SampleTour;
}

export const SAMPLE_CREATORS: SampleCreator[] = [
  {
    name: 'Imogen Achterberg',
    kind: 'author',
    subtitle: 'Novelist',
    works: [
      {
        title: 'The Orchard at Low Tide',
        genre: 'Literary fiction',
        synopsis:
          'The sea is taking a family’s orchard one row a year. Three daughters come home for the final harvest.',
        date: -3,
      },
      {
        title: 'Letters to a Lighthouse',
        genre: 'Literary fiction',
        synopsis:
          'For thirty years a widow writes to a lighthouse that has no keeper. One spring it writes back.',
        date: -700,
      },
    ],
  },
  {
    name: 'Tomás Okonkwo-Reyes',
    kind: 'author',
    subtitle: 'Novelist',
    works: [
      {
        title: 'The Tin Astronomer',
        genre: 'Historical fiction',
        synopsis:
          'In 1890s Lisbon a clockmaker builds a machine to find a comet, and it finds something else.',
        date: { dayOffset: 160, precision: 'month' },
      },
      {
        title: 'A Theory of Small Hours',
        genre: 'Literary fiction',
        synopsis:
          'Five insomniacs in one apartment block solve each other’s lives without ever meeting.',
        date: -480,
      },
    ],
  },
  {
    name: 'Sunniva Marrack',
    kind: 'author',
    subtitle: 'Fantasy author',
    works: [
      {
        title: 'Frost and Oath',
        genre: 'Fantasy',
        synopsis:
          'The oath is broken and the long winter has begun. Kestrel must cross the ice to the queen she betrayed.',
        date: 53,
      },
      {
        title: 'Ember and Oath',
        genre: 'Fantasy',
        synopsis:
          'A smith’s apprentice swears to guard a fire that has burned for a thousand years, and lets it go out.',
        date: -400,
      },
    ],
  },
  {
    name: 'Dashiell Varga',
    kind: 'author',
    subtitle: 'Crime writer',
    works: [
      {
        title: 'The Second Witness',
        genre: 'Crime',
        synopsis:
          'Two strangers give the same account of a killing, word for word. Inspector Roake believes neither.',
        date: 32,
      },
      {
        title: 'No One Left the House',
        genre: 'Crime',
        synopsis: 'Seven guests, fresh snow and no footprints. By breakfast there are six.',
        date: -330,
      },
    ],
  },
  {
    name: 'Priya Lindqvist',
    kind: 'author',
    subtitle: 'Science writer',
    works: [
      {
        title: 'Patterns of Everyday Cities',
        genre: 'Non-fiction',
        synopsis:
          'Why benches face the way they do, and ninety-nine other things that a street can tell you.',
        date: 110,
      },
      {
        title: 'How Rivers Think',
        genre: 'Nature',
        synopsis:
          'A journey down seven rivers, and into the way that water remembers, chooses and changes its mind.',
        date: -210,
      },
    ],
  },
  {
    name: 'Juniper Vale',
    kind: 'artist',
    subtitle: 'Folk pop, Canada',
    works: [
      {
        title: 'Slow Weather',
        genre: 'Folk pop',
        synopsis: 'Eleven songs recorded over one winter in a boathouse on Lake Huron.',
        date: 7,
      },
      {
        title: 'Greenhouse Tapes',
        genre: 'Folk pop',
        synopsis: 'The debut album, taped live among the tomato plants.',
        date: -820,
      },
    ],
    tour: {
      title: 'Slow Weather Tour',
      genre: 'Folk pop',
      synopsis: 'Juniper Vale plays the new album in full, with a string quartet.',
      dates: [
        { venue: 'manchester', dayOffset: 63, onSaleDayOffset: 0 },
        { venue: 'liverpool', dayOffset: 65, onSaleDayOffset: 7 },
        { venue: 'london', dayOffset: 68, onSaleDayOffset: 7 },
        { venue: 'berlin', dayOffset: 74, onSaleDayOffset: 7 },
        { venue: 'toronto', dayOffset: 95, onSaleDayOffset: 14 },
        { venue: 'newYork', dayOffset: 98, onSaleDayOffset: 14 },
      ],
    },
  },
  {
    name: 'The Paper Satellites',
    kind: 'artist',
    subtitle: 'Indie rock, Ireland',
    works: [
      {
        title: 'Afterimage',
        genre: 'Indie rock',
        synopsis:
          'The Cork four-piece trade their guitars for tape loops, then take the guitars back.',
        date: 35,
      },
      {
        title: 'Low Orbit',
        genre: 'Indie rock',
        synopsis: 'Ten songs about leaving a small town and getting only as far as the ring road.',
        date: -560,
      },
    ],
    tour: {
      title: 'Afterimage Live',
      genre: 'Indie rock',
      synopsis: 'The band’s biggest tour so far, with a light show by the album’s cover artist.',
      dates: [
        { venue: 'salford', dayOffset: 80, onSaleDayOffset: 3 },
        { venue: 'dublin', dayOffset: 84, onSaleDayOffset: -10 },
        { venue: 'losAngeles', dayOffset: 120, onSaleDayOffset: -10 },
        { venue: 'sydney', dayOffset: 150, onSaleDayOffset: 21 },
      ],
    },
  },
  {
    name: 'Marisol Okafor',
    kind: 'artist',
    subtitle: 'Soul, United States',
    works: [
      {
        title: 'Golden Hour Motel',
        genre: 'Soul',
        synopsis: 'Twelve rooms, twelve guests and one song for each of them.',
        date: { dayOffset: 400, precision: 'year' },
      },
      {
        title: 'Night Drive Home',
        genre: 'Soul',
        synopsis: 'Slow-burning songs for the hours between the last set and sunrise.',
        date: -45,
      },
    ],
  },
  {
    name: 'Søren Ødegaard Trio',
    kind: 'artist',
    subtitle: 'Jazz, Denmark',
    works: [
      {
        title: 'Blue Interval',
        genre: 'Jazz',
        synopsis: 'Piano, bass and brushes, recorded in one take in an Aarhus church.',
        date: { dayOffset: 125, precision: 'month' },
      },
      {
        title: 'Modular',
        genre: 'Jazz',
        synopsis: 'Nine short pieces that can be played in any order.',
        date: -380,
      },
    ],
  },
  {
    name: 'Wendell Achebe',
    kind: 'performer',
    subtitle: 'Stand-up comedy',
    works: [],
    tour: {
      title: 'Sorry I’m Early',
      genre: 'Comedy',
      synopsis: 'A new hour about punctuality, fatherhood and other ways to lose friends.',
      dates: [
        { venue: 'stockport', dayOffset: 18, onSaleDayOffset: -40 },
        { venue: 'london', dayOffset: 26, onSaleDayOffset: -40 },
        { venue: 'edinburgh', dayOffset: 29, onSaleDayOffset: -40 },
      ],
    },
  },
];
