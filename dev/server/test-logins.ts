/** They sign in like anyone else, with the code that the dev page shows. Any other address works too. */
export const TEST_LOGINS = { member: 'member@machiakari.test', moderator: 'moderator@machiakari.test' };
