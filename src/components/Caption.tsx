import { AppText, type AppTextProps } from './AppText';

/** Secondary text. */
export function Caption(props: AppTextProps) {
  return <AppText variant="subhead" color="onSurfaceVariant" {...props} />;
}
