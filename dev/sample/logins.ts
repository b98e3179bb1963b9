export const SAMPLE_PASSWORD = 'one step at a time';

export const LOGINS = {
  noa: { email: 'noa@example.com', who: 'Member with a history' },
  wren: { email: 'wren@example.com', who: 'Member, 16, no visits yet' },
  okafor: { email: 'okafor@example.com', who: 'Provider: gynecologist' },
  haddad: { email: 'haddad@example.com', who: 'Provider: counselor' },
  tess: { email: 'tess@example.com', who: 'Care coordinator' },
  ines: { email: 'ines@example.com', who: 'Editor' },
};
