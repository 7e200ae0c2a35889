import {
  allowNull,
  belongsTo,
  defineKey,
  INTEGER,
  SERIAL_KEY,
  TEXT,
  TEXT_KEY,
  type RowOf,
} from '../table.js';

export const OFFER_TABLES = {
  /** A row stays when its service leaves the region's list, because a user may have picked it. */
  StreamingService: {
    name: 'streaming_services',
    columns: {
      region: TEXT_KEY,
      /** TMDB's provider id. */
      id: defineKey(INTEGER),
      name: TEXT,
      logoUrl: allowNull(TEXT),
      /** 0 is the region's most prominent service. */
      position: INTEGER,
      /** When the region's list last had the service. */
      fetchedAt: INTEGER,
    },
  },
  /** An item that a streaming service includes, or once did. */
  Offer: {
    name: 'offers',
    columns: {
      id: SERIAL_KEY,
      itemId: TEXT,
      region: allowNull(TEXT),
      serviceId: INTEGER,
      serviceName: TEXT,
      /** When the offer appeared, if that is a release: not in a first fetch, nor on a known date. */
      releasedAt: allowNull(INTEGER),
      removedAt: allowNull(INTEGER),
    },
    associations: { item: belongsTo('Item', 'itemId') },
  },
};

export type Offer = RowOf<typeof OFFER_TABLES.Offer>;
