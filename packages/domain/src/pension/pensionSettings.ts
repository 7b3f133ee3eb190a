import * as z from 'zod';
import { acceptChanges, type Action } from '../actions/action';
import { NATIONS, PENSION_TIER_PERCENTS, type Nation } from '../records/profile';

export const NATION_LABELS: Record<Nation, string> = {
  england: 'England',
  wales: 'Wales',
  scotland: 'Scotland',
  northernIreland: 'Northern Ireland',
};

export const pensionSettingsSchema = z.object({
  nation: z.enum(NATIONS),
  pensionEnabled: z.boolean(),
  // The number is often written with a prefix and separators, as `SD 12/345678`.
  pensionMembershipNumber: z
    .string()
    .transform(text => text.replace(/^\s*SD|[\s/-]/gi, ''))
    .pipe(z.string().regex(/^(\d{8})?$/, 'Enter all 8 digits of your membership number')),
  pensionTierPercent: z.literal(PENSION_TIER_PERCENTS),
  /** Only the practices that the user toggled, so the form cannot revert a practice edited elsewhere. */
  pensionableByPracticeId: z.record(z.string(), z.boolean()),
});

type PensionSettings = z.output<typeof pensionSettingsSchema>;

export const savePensionSettings: Action<Partial<PensionSettings>> = (
  data,
  { pensionableByPracticeId = {}, ...settings },
) => {
  const practices = Object.entries(pensionableByPracticeId).flatMap(([practiceId, pensionable]) => {
    const practice = data.practices.get(practiceId);
    return practice && practice.pensionable !== pensionable ? { ...practice, pensionable } : [];
  });
  return acceptChanges({ profile: { ...data.profile, ...settings }, practices });
};
