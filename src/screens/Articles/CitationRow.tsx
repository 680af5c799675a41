import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { Icon } from '~/components/Icon';
import { Touchable } from '~/components/Touchable';
import { useRuntime } from '~/hooks/useRuntime';
import type { Citation } from '~/i18n/ArticleContent';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';
import { SPACING } from '~/theme/metrics';

export function CitationRow({ title, publisher, url }: Citation) {
  const runtime = useRuntime();

  function openCitation() {
    runtime.services.linkSource
      .openUrl(url)
      .catch(() => showNotice(runtime, { message: getText('articles.linkFailed') }));
  }

  return (
    <Touchable role="link" onPress={openCitation} style={styles.row}>
      <Column isFlexible>
        <AppText variant="subhead" weight="medium">
          {title}
        </AppText>
        <Caption variant="footnote">{publisher}</Caption>
      </Column>
      <Icon name="open-outline" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
