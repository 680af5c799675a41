import { useEffect } from 'react';

import type { StepProps } from './StepProps';

export function HealthStep({ onNext }: StepProps) {
  useEffect(onNext, [onNext]);
  return null;
}
