export const TEST_PASSWORD = 'bellgate-demo';
export const DEMO_SCHOOL_ID = 'maple-grove';
export const OTHER_SCHOOL_ID = 'harbor-view';

/** Keyed by user id. */
export const TEST_LOGINS = {
  elena: { email: 'elena@example.com', description: 'Master relative' },
  daniel: { email: 'daniel@example.com', description: 'Relative' },
  hana: { email: 'hana@example.com', description: 'Master with no relatives' },
  staff: { email: 'gate@example.com', description: 'Gate staff' },
  viewer: { email: 'viewer@example.com', description: 'Viewer operator' },
  admin: { email: 'admin@example.com', description: 'School admin' },
  supplier: { email: 'supplier@example.com', description: 'Temporary account' },
  otherStaff: { email: 'gate@harbor.example.com', description: 'Other school: gate staff' },
  otherAdmin: { email: 'admin@harbor.example.com', description: 'Other school: admin' },
};

export type TestLoginId = keyof typeof TEST_LOGINS;
