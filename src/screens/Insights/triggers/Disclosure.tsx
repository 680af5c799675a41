import { useState, type ReactNode } from 'react';

import { EmptyRow } from '~/components/EmptyRow';
import type { IconName } from '~/components/Icon';
import { getText } from '~/i18n/getText';

interface Props {
  icon: IconName;
  title: string;
  summary: string;
  children: ReactNode;
}

/** An outlined row that expands to show `children` below it. */
export function Disclosure({ icon, title, summary, children }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <EmptyRow
        icon={icon}
        title={title}
        message={summary}
        actionLabel={getText(isExpanded ? 'triggers.hide' : 'triggers.show')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
