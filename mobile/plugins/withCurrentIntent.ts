import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const CLEAR_RESTORED_LINK = `\
    val isFromHistory =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent.data = null
    }`;

const STORE_NEW_INTENT = `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'engawa-restored-link', newSrc: CLEAR_RESTORED_LINK, anchor: /override fun onCreate\(/ },
  { tag: 'engawa-new-intent', newSrc: STORE_NEW_INTENT, anchor: /^class MainActivity/ },
];

/**
 * Makes `Linking.getInitialURL` return the link that the user has just opened.
 *
 * Android recreates an activity with the intent that started its task, whose old invite would
 * rejoin a group. A new link follows in `onNewIntent`, which React Native drops while it starts.
 */
export const withCurrentIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const file = activityConfig.modResults;
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: file.contents, offset: 1, comment: '  //' };
      file.contents = CodeGenerator.mergeContents(options).contents;
    }
    return activityConfig;
  });
