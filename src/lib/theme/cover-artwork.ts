import cafeManana from '../../../assets/covers/cafe-manana.jpg';
import driftProtocol from '../../../assets/covers/drift-protocol.jpg';
import emberAndOath from '../../../assets/covers/ember-and-oath.jpg';
import fourthFloorWalkUp from '../../../assets/covers/fourth-floor-walk-up.jpg';
import glassCity from '../../../assets/covers/glass-city.jpg';
import goodNeighbors from '../../../assets/covers/good-neighbours.jpg';
import halcyonStation from '../../../assets/covers/halcyon-station.jpg';
import heistAtNoon from '../../../assets/covers/heist-at-noon.jpg';
import keeperOfTheSound from '../../../assets/covers/keeper-of-the-sound.jpg';
import lettersToALighthouse from '../../../assets/covers/letters-to-a-lighthouse.jpg';
import nightDesk from '../../../assets/covers/night-desk.jpg';
import perihelion from '../../../assets/covers/perihelion.jpg';
import room614 from '../../../assets/covers/room-614.jpg';
import sandsOfIshkar from '../../../assets/covers/sands-of-ishkar.jpg';
import signalLost from '../../../assets/covers/signal-lost.jpg';
import theSaltLine from '../../../assets/covers/the-salt-line.jpg';
import theSecondWitness from '../../../assets/covers/the-second-witness.jpg';
import theUnderstudy from '../../../assets/covers/the-understudy.jpg';

/** Fictional covers that decorate the sign-in, empty and Paywall screens. */
export const COVER_ARTWORK = {
  theSaltLine,
  signalLost,
  heistAtNoon,
  lettersToALighthouse,
  fourthFloorWalkUp,
  cafeManana,
  room614,
  emberAndOath,
  glassCity,
  theUnderstudy,
  perihelion,
  goodNeighbors,
  theSecondWitness,
  keeperOfTheSound,
  halcyonStation,
  driftProtocol,
  nightDesk,
  sandsOfIshkar,
};

export type CoverArtworkName = keyof typeof COVER_ARTWORK;
