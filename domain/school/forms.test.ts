import { schoolSettingsFormSchema } from './forms';

describe('the tempAuthMaxHours field', () => {
  const schema = schoolSettingsFormSchema.shape.policy.shape.tempAuthMaxHours;

  it('parses a number within the bounds of the policy', () => {
    expect(schema.parse(' 720 ')).toBe(720);
  });

  it.each(['0', '721', '1.5', 'two'])('rejects "%s"', (text) => {
    expect(schema.safeParse(text).error.issues).toMatchObject([{ message: 'outOfRange' }]);
  });
});
