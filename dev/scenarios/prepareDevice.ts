import type { Tier } from '~/domain/entitlement';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { billingEntitlementValue } from '~/features/entitlement/tier';
import { historyImportDateValue, isHealthEnabledValue } from '~/features/health/healthState';
import { isOnboardedValue } from '~/features/onboarding/isOnboardedValue';
import { getCurrentDate } from '~/services/clock/Clock';
import type { Services } from '~/services/Services';
import { createDiaryStore } from '~/state/diaryStore';

import { seedDiary } from '../sampleDiary/seedDiary';

interface DeviceState {
  tier: Tier;
  isOnboarded: boolean;
  records: Partial<DiaryRecords>;
  isHealthConnected?: boolean;
}

/** Writes the state that earlier use of the app would have left in storage. */
export function prepareDevice({ storage, clock }: Services, state: DeviceState): void {
  const diary = createDiaryStore(storage, clock);
  seedDiary(diary, state.records);
  // Any earlier launch would have stored the index of recent episodes.
  diary.listRecentEpisodes();
  if (state.isOnboarded) diary.setDeviceValue(isOnboardedValue, true);
  if (state.isHealthConnected) {
    diary.setDeviceValue(isHealthEnabledValue, true);
    diary.setDeviceValue(historyImportDateValue, getCurrentDate(clock));
  }
  if (state.tier === 'pro') {
    diary.setDeviceValue(billingEntitlementValue, {
      isPro: true,
      productId: 'stillpoint.pro.yearly',
      expiresAt: null,
    });
  }
}
