import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const SUPER_CALL = 'super.onCreate(';
const CONVERT_CALL = 'convertRationaleToLink(intent)';

function buildMethods(url: string): string {
  return `
  override fun onNewIntent(intent: android.content.Intent) {
    ${CONVERT_CALL}
    super.onNewIntent(intent)
  }

  private fun convertRationaleToLink(intent: android.content.Intent) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (intent.action in rationaleActions) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }
`;
}

/**
 * Opens `url` when the user taps the privacy policy in Health Connect. That intent carries no
 * link, so React Native's `Linking` would not report it.
 */
const withHealthRationaleLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(SUPER_CALL)) throw new Error(`MainActivity has no "${SUPER_CALL}" call`);
    if (!contents.includes(CONVERT_CALL)) {
      modConfig.modResults.contents = contents
        .replace(SUPER_CALL, `${CONVERT_CALL}\n    ${SUPER_CALL}`)
        .replace(/}\s*$/, `${buildMethods(url)}}\n`);
    }
    return modConfig;
  });

export default withHealthRationaleLink;
