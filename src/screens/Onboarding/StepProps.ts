export interface StepProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
}
