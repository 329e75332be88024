import type { Bbox } from '@machiakari/core/geo';

export const ZOOM = {
  widest: 3,
  prefecture: 8,
  municipality: 11,
  withinCity: 13,
  district: 14,
  neighbourhood: 15,
  street: 16,
  closest: 19,
};

/** All 47 prefectures, from Naha to Nemuro, and some sea below Okinawa for the buttons to float on. */
export const NATIONAL_VIEW: Bbox = [126.6, 21, 145.9, 45.6];

export const MOST_MARKS = 150;

/** Between the map's edge and what floats over it. */
export const MAP_EDGE = 12;

export const RECENT_DAYS = [7, 30, 90] as const;
export const USUAL_DAYS = 30;
export const USUAL_RADIUS_KM = 2;

/** For this long a city-wide notice is shown over all the streets of its city. */
export const NOTICE_DAYS = 3;
