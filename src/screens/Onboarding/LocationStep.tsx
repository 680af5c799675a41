import { useEffect } from 'react';

import type { StepProps } from './StepProps';

export function LocationStep({ onNext }: StepProps) {
  useEffect(onNext, [onNext]);
  return null;
}
