import { activeProfile } from '../../src/features/insights';
import { unlockedPhone } from './phone';
import { recorderFor } from './insight-records';

/** An unlocked phone, on Wednesday 10 March 2027 at 09:00, with a recorder for its self profile. */
export async function insightsPhone(options = {}) {
  const { phone, space } = await unlockedPhone(options);
  const { locale } = phone.ports;
  const profile = await activeProfile(space);
  return {
    phone,
    space,
    locale,
    profile,
    profileId: profile.id,
    ...recorderFor(space, locale, profile.id),
  };
}
