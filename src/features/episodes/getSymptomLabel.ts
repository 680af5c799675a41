import { isPresetSymptom } from '~/domain/records/episode';
import { getText } from '~/i18n/getText';

export function getSymptomLabel(symptom: string): string {
  return isPresetSymptom(symptom) ? getText(`records.symptoms.${symptom}`) : symptom;
}
