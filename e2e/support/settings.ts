export const SERVER_PORT = process.env.PORT ?? '3000';
export const APP_PORT = process.env.APP_PORT ?? '8081';

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, bottom: 34 };

export const DEFAULT_WIDTHS = (process.env.WIDTHS ?? '390').split(',').map(Number);
/** For the main content state of each screen. */
export const ALL_WIDTHS = [390, 320, 800];

/** The phone's text size setting: 2 is 200%. */
export const FONT_SCALE = process.env.FONT_SCALE;
export const FILE_NAME_SUFFIX = FONT_SCALE ? `-font${FONT_SCALE}` : '';

/** Where the clock of a server that Playwright starts begins. */
export const START_TIME = '2027-01-08T12:00:00Z';
