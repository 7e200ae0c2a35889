import type { ItemLifecycle } from '../../src/lib/catalog-enums.js';
import type { SampleDate, SampleItem } from './sample-builder.js';

export interface SampleShow extends SampleItem {
  network: string;
  /** Each season's first air day and its episode titles, separated by `|`. */
  seasons: [dayOffset: number, titles: string][];
  /** London time. A streaming show has none. */
  airHour?: number;
  isFullSeasonDrop?: boolean;
  special?: { dayOffset: number; title: string };
  announcedSeasonDate?: SampleDate;
  lifecycle?: ItemLifecycle;
}

export const SAMPLE_SHOWS: SampleShow[] = [
  {
    title: 'The Salt Line',
    genre: 'Mystery, Drama',
    network: 'Harbour One',
    synopsis:
      'A detective returns to the tidal village she fled as a girl when the lighthouse keeper vanishes, leaving the lamp lit and the door bolted from inside.',
    airHour: 21,
    special: { dayOffset: -120, title: 'Making The Salt Line' },
    seasons: [
      [
        -420,
        'Low Water|The Causeway|A Light Left On|Salvage Rights|Neap|The Ferryman’s Wife|Soundings|High Water',
      ],
      [
        -35,
        'Flotsam|The Winter Ledger|False Harbour|What the Keeper Saw|Spring Tide|The Wreck of the Alma|Dead Reckoning|Landfall',
      ],
    ],
  },
  {
    title: 'Halcyon Station',
    genre: 'Science fiction',
    network: 'Lumen+',
    synopsis:
      'Four hundred people run the last fuel stop before deep space. Then a ship that left sixty years ago asks for permission to dock.',
    airHour: 21,
    seasons: [
      [-720, 'Approach|Quarantine|The Manifest|Spin Gravity|Dark Side|Burn'],
      [-350, 'Drift|Old Light|The Gardener|Mutiny Weather|Airlock Nine|Apogee'],
      [1, 'Homecoming|Ghost Frequency|The Long Count|Ballast|Two Captains|Escape Velocity'],
    ],
  },
  {
    title: 'Black Pine County',
    genre: 'Crime, Drama',
    network: 'Northlight',
    synopsis:
      'A forest ranger and a disgraced sheriff work the cases that the logging company would rather leave under the snow.',
    airHour: 22,
    announcedSeasonDate: null,
    seasons: [
      [-800, 'Timber|The Fire Road|Widowmaker|Company Town|Old Growth|Clear Cut'],
      [-290, 'Thaw|The Lookout|Boundary Lines|Deadfall|Controlled Burn|Heartwood'],
    ],
  },
  {
    title: 'Fourth Floor Walk-Up',
    genre: 'Comedy',
    network: 'Channel Nine',
    synopsis: 'Six neighbours, one broken lift and a landlord whom nobody has ever seen.',
    airHour: 20,
    seasons: [
      [-1000, 'Moving Day|The Sofa|Thin Walls|Bin Night'],
      [-640, 'The Parcel|Roof Rights|Damp|The Residents’ Meeting'],
      [-280, 'The Sublet|Fuse Box|A Cat Called Landlord|Out of Order'],
      [84, 'The Lift Works|Going Down|Spare Keys|Deposit'],
    ],
  },
  {
    title: 'Night Desk',
    genre: 'Drama',
    network: 'Harbour One',
    synopsis:
      'The overnight staff of a failing city newspaper get one story that could save it, and eight hours to prove it.',
    airHour: 22,
    seasons: [
      [
        -300,
        'First Edition|Off the Record|Two Sources|The Spike|Corrections|Embargo|Right of Reply|Stop Press',
      ],
    ],
  },
  {
    title: 'Crown of Ash',
    genre: 'Fantasy, Adventure',
    network: 'Kestrel',
    synopsis:
      'The volcano that crowns each ruler of Veyra has chosen a kitchen girl, and three royal houses mean to correct its mistake.',
    seasons: [[23, 'The Choosing|Cinders|A House Divided|The Glass Road|Smoke Signals|Coronation']],
  },
  {
    title: 'The Understudy',
    genre: 'Thriller',
    network: 'Northlight',
    synopsis:
      'An actor who has waited eleven years in the wings gets the lead on the night its star disappears.',
    isFullSeasonDrop: true,
    seasons: [
      [
        -2,
        'Places|Cold Read|Blocking|The Prompt Book|Ghost Light|Dress Rehearsal|Opening Night|Curtain',
      ],
    ],
  },
  {
    title: 'Dry Country',
    genre: 'Western',
    network: 'Northlight',
    synopsis:
      'Two sisters inherit a cattle station, its debts and the only well for two hundred miles.',
    airHour: 21,
    lifecycle: 'ended',
    seasons: [[-250, 'The Will|Bore Water|Muster|The Fence|Dust|Rain']],
  },
  {
    title: 'Middle Management',
    genre: 'Comedy',
    network: 'Channel Nine',
    synopsis:
      'After a merger, two regional managers find that they have been given the same job, the same desk and the same parking space.',
    airHour: 20,
    lifecycle: 'canceled',
    seasons: [[-500, 'Synergy|Hot Desk|The Away Day|Reply All|Appraisals|Restructure']],
  },
  {
    title: 'Signal Lost',
    genre: 'Thriller',
    network: 'Lumen+',
    synopsis:
      'A radio astronomer hears her own voice in a transmission that was recorded before she was born.',
    seasons: [[-11, 'Carrier Wave|Static|The Array|Echo Delay|Dead Air|Handshake']],
  },
  {
    title: 'Proof & Butter',
    genre: 'Food',
    network: 'Channel Nine',
    synopsis: 'Twelve home bakers take over a village bakery, and the village decides who stays.',
    airHour: 20,
    special: { dayOffset: -45, title: 'Meet the Bakers' },
    seasons: [
      [-24, 'Bread|Biscuits|Pastry|Market Day|Chocolate|The Wedding Order|Semi-Final|The Final'],
    ],
  },
  {
    title: 'Mile Marker 9',
    genre: 'Mystery',
    network: 'Harbour One',
    synopsis:
      'Every driver who stops at one desert diner is running from something. The night waitress keeps notes.',
    airHour: 21,
    seasons: [
      [-23, 'Coffee, Black|The Salesman|No Vacancy|Out-of-State Plates|Closing Time|The Last Exit'],
    ],
  },
  {
    title: 'Café Mañana',
    genre: 'Comedy',
    network: 'Lumen+',
    synopsis:
      'Three cousins reopen their grandmother’s café in Seville with her recipes, her regulars and none of her patience.',
    isFullSeasonDrop: true,
    seasons: [[12, 'Abierto|The Regulars|Churros|The Inspector|Feria|La Cuenta']],
  },
  {
    title: 'Whiteout',
    genre: 'Thriller',
    network: 'Northlight',
    synopsis: 'Nine researchers winter at an Antarctic base. The morning roll call counts ten.',
    announcedSeasonDate: { dayOffset: 280, precision: 'quarter' },
    seasons: [],
  },
];

const LONG_RUN_SEASON_COUNT = 26;
const LONG_RUN_TITLES = Array.from({ length: 40 }, (_, index) => `Week ${index + 1}`).join('|');

/** Has 1,040 episodes and no artwork. No sample account follows it. */
export const LONG_RUNNING_SHOW: SampleShow = {
  title: 'Ashby Wharf',
  genre: 'Soap, Drama',
  network: 'Channel Nine',
  synopsis: 'Three families, one canal basin and a pub that has burned down four times.',
  seasons: Array.from({ length: LONG_RUN_SEASON_COUNT }, (_, index) => [
    (index + 1 - LONG_RUN_SEASON_COUNT) * 364 - 120,
    LONG_RUN_TITLES,
  ]),
};
