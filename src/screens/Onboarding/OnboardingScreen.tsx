import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { isOnboardedValue } from '~/features/onboarding/isOnboardedValue';
import { useSaveAction } from '~/hooks/useSaveAction';

import { HealthStep } from './HealthStep';
import { LocationStep } from './LocationStep';
import { NotificationsStep } from './NotificationsStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, HealthStep, LocationStep, NotificationsStep];

export function OnboardingScreen() {
  const runSave = useSaveAction();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? WelcomeStep;

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function showNextStep() {
    if (stepIndex + 1 < STEPS.length) setStepIndex(stepIndex + 1);
    else runSave(({ diary }) => diary.setDeviceValue(isOnboardedValue, true));
  }

  return (
    <Step
      stepNumber={stepIndex + 1}
      stepCount={STEPS.length}
      onBack={() => setStepIndex(stepIndex - 1)}
      onNext={showNextStep}
    />
  );
}
