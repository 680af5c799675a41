export const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}
`;

/** Returns `contents` after the MainActivity modification that a plugin added to `config`. */
export async function applyMainActivityMod(config, contents: string): Promise<string> {
  const result = await config.mods.android.mainActivity({
    modResults: { contents },
    modRequest: {},
  });
  return result.modResults.contents;
}
