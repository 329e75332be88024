/** What a server on this machine needs besides its database and mail server. The secret guards nothing real. */
export const LOCAL_ENVIRONMENT = {
  APP_SECRET: 'machiakari-development-secret-never-for-real-use',
  PUBLIC_URL: 'http://localhost:3000',
  MAIL_FROM: 'Machiakari <no-reply@machiakari.test>',
  OPERATOR_NAME: 'Machiakari (development)',
  OPERATOR_CONTACT: 'support@machiakari.test',
};

/** Enough for a release's configuration and bundles to be checked. No app could be built from it. */
export const TRIAL_RELEASE = {
  API_URL: 'https://machiakari.test',
  GOOGLE_MAPS_API_KEY: 'no-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: '../dev/server/empty.plist',
};
