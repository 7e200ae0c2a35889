export const FREE_FOLLOW_LIMIT = 25;
export const FREE_EVENT_LOCATION_LIMIT = 1;
export const FREE_EVENT_RADIUS_KM = 50;
export const PAID_EVENT_LOCATION_LIMIT = 5;
