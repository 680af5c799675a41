import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '~/hooks/useRuntime';

import { canActivateMedication } from './saveMedication';

/** Returns a function that opens an empty medication form, or the paywall at the tier's limit. */
export function useAddMedication(): () => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  return () => {
    if (canActivateMedication(runtime)) navigation.navigate('MedicationForm', {});
    else navigation.navigate('Paywall', { reason: 'medicationLimit' });
  };
}
