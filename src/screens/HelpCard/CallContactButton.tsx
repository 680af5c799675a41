import { useState } from 'react';

import { AttackButton } from '~/components/AttackButton';
import { Banner } from '~/components/Banner';
import { usePreferences } from '~/hooks/useDiary';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

export function CallContactButton() {
  const { linkSource } = useServices();
  const { emergencyContact } = usePreferences();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  if (!emergencyContact) return null;
  const { name, phoneNumber } = emergencyContact;
  // "+44 (0)20 …" names a trunk prefix that must not be dialled after the country code.
  const dialledNumber = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return (
    <>
      {hasCallFailed && <Banner message={getText('help.callFailed', { phoneNumber })} />}
      <AttackButton
        isCentered
        icon="call"
        label={getText('help.call', { name: name || phoneNumber })}
        onPress={() =>
          linkSource.openUrl(`tel:${dialledNumber}`).catch(() => setHasCallFailed(true))
        }
      />
    </>
  );
}
