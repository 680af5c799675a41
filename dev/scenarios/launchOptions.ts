import { z } from 'zod';

const launchOptionsSchema = z.object({
  diary: z.enum(['stored', 'empty', 'one-entry', 'typical-year', 'ten-years']).default('stored'),
  tier: z.enum(['free', 'pro']).default('free'),
  permission: z.enum(['granted', 'denied', 'undetermined']).default('undetermined'),
  isOnline: z.stringbool().default(true),
  /** Adds one open episode for each listed age, in minutes. */
  openMinutes: z
    .string()
    .transform((text) => text.split(',').map(Number))
    .default([]),
  flags: z
    .string()
    .transform((text) => text.split(','))
    .default([]),
  link: z.string().optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

const TYPICAL_YEAR = { diary: 'typical-year', permission: 'granted' } as const;

export const SCENARIOS: Record<string, z.input<typeof launchOptionsSchema>> = {
  'first-run': { diary: 'empty', flags: 'first-run' },
  empty: { diary: 'empty' },
  'one-entry': { diary: 'one-entry' },
  'typical-year': TYPICAL_YEAR,
  paid: { ...TYPICAL_YEAR, tier: 'pro' },
  'ten-years': { ...TYPICAL_YEAR, diary: 'ten-years', tier: 'pro' },
  'open-episode': { ...TYPICAL_YEAR, openMinutes: '84' },
  offline: { ...TYPICAL_YEAR, isOnline: 'false' },
  'permissions-denied': { ...TYPICAL_YEAR, permission: 'denied' },
};

/** Parses a query string. `scenario` selects a preset, and other parameters override it. */
export function parseLaunchOptions(query: string): LaunchOptions {
  const { scenario, ...overrides } = Object.fromEntries(new URLSearchParams(query));
  const preset = scenario === undefined ? {} : SCENARIOS[scenario];
  if (!preset) throw new Error(`scenario "${scenario}" is not one of ${Object.keys(SCENARIOS)}`);
  return launchOptionsSchema.parse({ ...preset, ...overrides });
}
