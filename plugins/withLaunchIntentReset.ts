import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const SUPER_CALL = 'super.onCreate(';

const RESET_INTENT = `// Android replays the first intent when it restores the task, which would start another episode.
    val isRestored = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY != 0
    if (isRestored || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

/** Discards a launch link or quick action that Android delivers for the second time. */
const withLaunchIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(SUPER_CALL)) throw new Error(`MainActivity has no "${SUPER_CALL}" call`);
    if (!contents.includes(RESET_INTENT)) {
      modConfig.modResults.contents = contents.replace(SUPER_CALL, RESET_INTENT + SUPER_CALL);
    }
    return modConfig;
  });

export default withLaunchIntentReset;
