import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { toProblem } from '@/src/shared/problem';

import { Banner, type BannerProps } from './Banner';

/** Draws nothing while there is no error. */
export function ProblemBanner({ error, ...props }: { error: unknown } & Pick<BannerProps, 'action' | 'onDismiss'>) {
  const { t } = useLocalizer();
  if (!error) return null;
  const { key, values } = toProblem(error);
  return <Banner variant="error" message={t(key, values)} {...props} />;
}
